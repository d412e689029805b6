import { QueryClient } from '@tanstack/react-query';
import { MINUTE } from '@/domain/time';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: MINUTE, retry: false, networkMode: 'always', refetchOnReconnect: true },
    // The default would hold a payment made offline and send it later, unasked.
    mutations: { networkMode: 'always' },
  },
});
