import { readNotices } from '@/mobile/db/notices';
import { useAccountQuery } from './useAccountQuery';

export const useNotices = () => useAccountQuery('notices', readNotices);
