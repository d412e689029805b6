import { FirebaseError } from 'firebase/app';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import type { ExcursionCard, HolidayCard } from '@/domain/excursions/cards';
import { FRONT_PAGE, VOCABULARY } from '@/domain/excursions/catalogue';
import type { FrontPage, Vocabulary } from '@/domain/excursions/catalogue';
import type { Category } from '@/domain/excursions/categories';
import type { Package } from '@/domain/excursions/schema';
import { readDoc, readDocs } from './firestore';

export const readFrontPage = async (): Promise<FrontPage> =>
  (await readDoc<FrontPage>('catalogue', FRONT_PAGE)) ?? { destinations: [], categories: [] };

export const readVocabulary = async (): Promise<Vocabulary> =>
  (await readDoc<Vocabulary>('catalogue', VOCABULARY)) ?? { words: '' };

/** Holiday packages have no ratings, so this order leaves them out. */
export const readPopularCards = (most: number) =>
  readDocs<ExcursionCard>('packageCards', orderBy('ratingCount', 'desc'), limit(most));

const readExcursionCards = (constraint: QueryConstraint) =>
  readDocs<ExcursionCard>('packageCards', where('isExcursion', '==', true), constraint);

export const readCardsIn = (destinationId: string) =>
  readExcursionCards(where('destinationId', '==', destinationId));

export const readCardsOf = (category: Category) =>
  readExcursionCards(where('category', '==', category));

export const readCardsWithAny = (keywords: string[]) =>
  readExcursionCards(where('keywords', 'array-contains-any', keywords));

export const readCard = (id: string) => readDoc<ExcursionCard>('packageCards', id);

export const readHolidayCards = () =>
  readDocs<HolidayCard>('packageCards', where('isExcursion', '==', false));

/** Null also for one that was withdrawn, which the rules hide. */
export async function readPackage(id: string) {
  try {
    return await readDoc<Package>('packages', id);
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return null;
    throw error;
  }
}
