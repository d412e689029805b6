import { queryOptions, useQuery } from '@tanstack/react-query';
import { MINUTE } from '@/domain/time';
import { readFrontPage } from '@/mobile/db/catalogue';

export const frontPageQuery = queryOptions({
  queryKey: ['catalogue', 'front'],
  queryFn: readFrontPage,
  staleTime: 10 * MINUTE,
});

/** The destinations and categories that have excursions on sale. */
export const useFrontPage = () => useQuery(frontPageQuery);
