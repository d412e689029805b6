import { limit, orderBy, where } from 'firebase/firestore';
import type { Notice } from '@/domain/notices';
import { readDocs } from './firestore';

const INBOX_SIZE = 100;

export const readNotices = (userId: string) =>
  readDocs<Notice>(
    'notices',
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(INBOX_SIZE),
  );
