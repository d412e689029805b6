import { where } from 'firebase/firestore';

import type { SavedPaymentMethod } from '@/domain/account';

import { readDocs } from './firestore';

export const readSavedCards = (userId: string) =>
  readDocs<SavedPaymentMethod>('savedPaymentMethods', where('userId', '==', userId));
