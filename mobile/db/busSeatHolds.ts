import { where } from 'firebase/firestore';
import type { BusSeatHold } from '@/domain/buses/offer';
import { readDocs, watchDocs } from './firestore';

const onBus = (busTripId: string) => where('busTripId', '==', busTripId);

export const readSeatHolds = (busTripId: string) =>
  readDocs<BusSeatHold>('busSeatHolds', onBus(busTripId));

export const watchSeatHolds = (
  busTripId: string,
  onHolds: (holds: BusSeatHold[]) => void,
  onError: (error: Error) => void,
) => watchDocs<BusSeatHold>('busSeatHolds', [onBus(busTripId)], onHolds, onError);
