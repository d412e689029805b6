import { onlineManager, QueryClient } from '@tanstack/react-query';
import { MINUTE } from '@/domain/time';

// Just after the signal returns, Firestore refuses at once, still believing that it is offline.
const retry = (failures: number, error: Error) =>
  failures < 2 && onlineManager.isOnline() && 'code' in error && error.code === 'unavailable';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE,
      retry,
      retryDelay: 500,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    // The default would hold a payment made offline and send it later, unasked.
    mutations: { networkMode: 'always' },
  },
});
