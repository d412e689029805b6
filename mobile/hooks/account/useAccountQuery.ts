import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/mobile/store/account';

/** Something of the signed-in traveler's that the server changes, so it is read afresh while in use. */
export function useAccountQuery<Data>(subject: string, read: (accountId: string) => Promise<Data>) {
  const id = useAccount()?.id;
  return useQuery({
    queryKey: [subject, id],
    queryFn: id ? () => read(id) : skipToken,
    staleTime: 0,
    refetchInterval: 30_000,
  });
}
