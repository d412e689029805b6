import { useQuery } from '@tanstack/react-query';
import { readPackage } from '@/mobile/db/catalogue';

/** Null when it is not on sale. It is read again whenever checkout finds that things have changed. */
export function usePackage(id: string | undefined) {
  return useQuery({
    queryKey: ['availability', 'package', id],
    queryFn: () => (id ? readPackage(id) : null),
  });
}
