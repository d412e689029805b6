import { sortedBy } from '@/domain/lists';
import { sumOf } from '@/domain/money';
import { airportByCode, cityOf, rankOf } from '@/domain/places/directory';
import { distanceKm } from '@/domain/places/distance';
import type { Place } from '@/domain/places/place';

import { listOf } from '../invented';
import { CARRIERS, type Carrier } from './carriers';

export interface Leg {
  carrier: Carrier;
  from: Place;
  to: Place;
}

export interface Route {
  /** The airline that sells the ticket. */
  carrier: Carrier;
  legs: Leg[];
}

// Nobody flies between two airports of one city.
const MIN_KM = 70;
const SHORT_HOP_KM = 1200;
const WELL_KNOWN_PLACES = 600;
const MAX_CONNECTING_ROUTES = 5;
const INDIA_LONG_HAUL = listOf('DEL, BOM, BLR, HYD, MAA');
const INDIA_BUSY = INDIA_LONG_HAUL.concat(
  listOf(`CCU, AMD, COK, GOI, GOX, PNQ, JAI, LKO, TRV, CCJ, ATQ, GAU, VNS, IXC, SXR, IXB, BBI, IDR,
    NAG, PAT, CJB, IXE, VTZ, TRZ, IXZ`),
);

const hubsOf = ({ hubs }: Carrier) => hubs.flatMap((code) => airportByCode(code) ?? []);
export const lengthKm = ({ legs }: Route) => sumOf(legs, ({ from, to }) => distanceKm(from, to));

function servesFromHub(carrier: Carrier, hub: Place, spoke: Place): boolean {
  const km = distanceKm(hub, spoke);
  if (!carrier.hubs.includes(hub.id) || km < MIN_KM || km > carrier.rangeKm) return false;
  const isHome = spoke.country === carrier.country;
  if (spoke.country === 'IN') {
    if (INDIA_LONG_HAUL.includes(spoke.id)) return true;
    return INDIA_BUSY.includes(spoke.id) ? km < 3500 : isHome && km < SHORT_HOP_KM;
  }
  if (isHome) return true;
  const isMain = cityOf(spoke).airports[0] === spoke.id;
  return isMain && (carrier.country !== 'IN' || rankOf(spoke) < WELL_KNOWN_PLACES);
}

const isFlown = ({ carrier, from, to }: Leg) =>
  servesFromHub(carrier, from, to) || servesFromHub(carrier, to, from);

/** Non-stop, and then through each of the airline's hubs. */
function waysOf(carrier: Carrier, from: Place, to: Place): Route[] {
  const through = hubsOf(carrier).map((hub) => [
    { carrier, from, to: hub },
    { carrier, from: hub, to },
  ]);
  return [[{ carrier, from, to }], ...through].map((legs) => ({ carrier, legs }));
}

/** For airports that no one airline joins: to the hub nearest each, and across between those. */
function stitchedRoute(from: Place, to: Place): Route[] {
  const bases = CARRIERS.flatMap((carrier) => hubsOf(carrier).map((hub) => ({ carrier, hub })));
  const [start, end] = [from, to].map((airport) =>
    sortedBy(
      bases.filter(({ carrier }) => carrier.cabins.includes('first')),
      ({ hub }) => Number(hub.country !== airport.country),
      ({ hub }) => distanceKm(hub, airport),
    ).at(0),
  );
  if (!start || !end) return [];
  const out = distanceKm(from, start.hub) < MIN_KM ? from : start.hub;
  const onward = distanceKm(to, end.hub) < MIN_KM ? to : end.hub;
  const { carrier } = start;
  const legs = [
    { carrier, from, to: out },
    { carrier, from: out, to: onward },
    { carrier: end.carrier, from: onward, to },
  ].filter((leg) => leg.from !== leg.to);
  const isFlyable = legs.every((leg) => distanceKm(leg.from, leg.to) >= MIN_KM);
  return [{ carrier, legs: isFlyable ? legs : [{ carrier, from, to }] }];
}

const reversed = ({ carrier, legs }: Route): Route => ({
  carrier,
  legs: legs.map((leg) => ({ ...leg, from: leg.to, to: leg.from })).reverse(),
});

/** The ways to fly between two airports. The same airlines fly back. */
export function routesBetween(from: Place, to: Place): Route[] {
  if (from.id > to.id) return routesBetween(to, from).map(reversed);
  const km = distanceKm(from, to);
  if (km < MIN_KM || from.cityId === to.cityId) return [];

  const flown = CARRIERS.filter(
    ({ country }) => from.country !== to.country || country === to.country,
  )
    .flatMap((carrier) => waysOf(carrier, from, to))
    .filter(({ legs }) => legs.every(isFlown));
  const nonStop = flown.filter(({ legs }) => legs.length === 1);
  const connecting = sortedBy(
    flown.filter((route) => route.legs.length > 1 && lengthKm(route) < km * 1.3 + 900),
    lengthKm,
  ).filter(({ carrier }, index, all) => all.findIndex((one) => one.carrier === carrier) === index);
  const routes = [...nonStop, ...connecting.slice(0, MAX_CONNECTING_ROUTES)];
  return routes.length ? routes : stitchedRoute(from, to);
}

export const isTrunk = ({ from, to }: Leg) => [from, to].every(({ id }) => INDIA_BUSY.includes(id));
