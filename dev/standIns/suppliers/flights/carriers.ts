import { AIRLINES } from '@/domain/airlines';
import { CABINS, type Cabin } from '@/domain/flights/offer';

export interface Carrier {
  code: string;
  name: string;
  country: string;
  hubs: string[];
  rangeKm: number;
  cabins: readonly Cabin[];
  /** Its fares beside a budget airline's. */
  dearness: number;
}

const BUDGET = { rangeKm: 4300, cabins: ['economy'], dearness: 1 } as const;
const REGIONAL = { rangeKm: 4700, cabins: ['economy', 'business'], dearness: 1.04 } as const;
const LONG_HAUL = { rangeKm: 14_500, cabins: CABINS, dearness: 1.16 } as const;

function carrier(
  code: string,
  country: string,
  hubs: string,
  style: Pick<Carrier, 'rangeKm' | 'cabins' | 'dearness'>,
  name = AIRLINES[code]?.name ?? code,
): Carrier {
  return { code, name, country, hubs: hubs.split(' '), ...style };
}

export const CARRIERS = [
  carrier('6E', 'IN', 'DEL BOM BLR HYD MAA CCU AMD', REGIONAL),
  carrier('AI', 'IN', 'DEL BOM BLR', LONG_HAUL),
  carrier('IX', 'IN', 'BLR COK DEL CCJ', BUDGET),
  carrier('QP', 'IN', 'BOM BLR', BUDGET),
  carrier('SG', 'IN', 'DEL HYD', BUDGET),
  carrier('EK', 'AE', 'DXB', LONG_HAUL),
  carrier('EY', 'AE', 'AUH', LONG_HAUL),
  carrier('QR', 'QA', 'DOH', LONG_HAUL),
  carrier('SQ', 'SG', 'SIN', LONG_HAUL),
  carrier('G9', 'AE', 'SHJ', BUDGET, 'Air Arabia'),
  carrier('FD', 'TH', 'DMK', BUDGET, 'Thai AirAsia'),
  carrier('UL', 'LK', 'CMB', REGIONAL, 'SriLankan Airlines'),
  carrier('VN', 'VN', 'HAN SGN', REGIONAL, 'Vietnam Airlines'),
  carrier('MH', 'MY', 'KUL', REGIONAL, 'Malaysia Airlines'),
  carrier('TG', 'TH', 'BKK', LONG_HAUL, 'Thai Airways'),
  carrier('JL', 'JP', 'HND NRT', LONG_HAUL, 'Japan Airlines'),
  carrier('QF', 'AU', 'SYD MEL', LONG_HAUL, 'Qantas'),
  carrier('BA', 'GB', 'LHR', LONG_HAUL, 'British Airways'),
  carrier('LH', 'DE', 'FRA MUC', LONG_HAUL, 'Lufthansa'),
  carrier('AF', 'FR', 'CDG', LONG_HAUL, 'Air France'),
  carrier('ET', 'ET', 'ADD', LONG_HAUL, 'Ethiopian Airlines'),
  carrier('UA', 'US', 'EWR ORD SFO', LONG_HAUL, 'United Airlines'),
  carrier('AC', 'CA', 'YYZ YVR', LONG_HAUL, 'Air Canada'),
  carrier('LA', 'BR', 'GRU', LONG_HAUL, 'LATAM Airlines'),
];
