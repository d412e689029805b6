import { CATEGORIES } from '@/domain/excursions/categories';
import type { PlainDate } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import type { ExcursionQuery } from '@/mobile/hooks/excursions/findExcursions';
import type { DepartureRequest } from '@/mobile/hooks/excursions/useDepartureForm';
import type { Leaning } from '@/mobile/hooks/excursions/useQuote';
import { lazyRoute } from '../lazyRoute';

export type HolidaysParams = { tab?: keyof typeof strings.excursions.tabs } | undefined;
export type ExcursionResultsParams =
  (ExcursionQuery & { date?: PlainDate; dealId?: string }) | undefined;
export type PackageDetailParams = Leaning & { packageId: string };

// A link that was cut short or mistyped opens without the part that makes no sense.
const parse = {
  date: (text: string) => (/^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text) ? text : undefined),
  category: (text: string) => CATEGORIES.find((category) => category === text),
};

export const excursionsRoutes = {
  ExcursionResults: lazyRoute<ExcursionResultsParams>({
    title: strings.excursions.results.title,
    link: { path: 'excursions', parse },
    load: () => require('./ExcursionResultsScreen').ExcursionResultsScreen,
  }),
  PackageDetail: lazyRoute<PackageDetailParams>({
    title: strings.excursions.detail.title,
    link: { path: 'holidays/:packageId', parse },
    load: () => require('./PackageDetailScreen').PackageDetailScreen,
  }),
  ChooseDeparture: lazyRoute<DepartureRequest>({
    title: strings.excursions.choose.title,
    link: { path: 'holidays/:packageId/departures', parse },
    load: () => require('./ChooseDepartureScreen').ChooseDepartureScreen,
  }),
};
