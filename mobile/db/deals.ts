import { where } from 'firebase/firestore';
import type { Deal } from '@/domain/deals/schema';
import type { PlainDate } from '@/domain/time';
import { readDocs } from './firestore';

/** Every deal that has not ended by this day. */
export const readDeals = (today: PlainDate) =>
  readDocs<Deal>('deals', where('validTo', '>=', today));
