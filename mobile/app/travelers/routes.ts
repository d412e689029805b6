import { strings } from '@/mobile/constants/strings';

import { lazyRoute } from '../lazyRoute';

export type EditTravelerParams = { profileId: string };

const words = strings.travelers;

export const travelersRoutes = {
  Travelers: lazyRoute({
    title: words.title,
    link: 'travelers',
    load: () => require('./TravelersScreen').TravelersScreen,
  }),
  AddTraveler: lazyRoute({
    title: words.add,
    link: 'travelers/new',
    load: () => require('./AddTravelerScreen').AddTravelerScreen,
  }),
  EditTraveler: lazyRoute<EditTravelerParams>({
    title: words.edit,
    link: 'travelers/:profileId',
    load: () => require('./EditTravelerScreen').EditTravelerScreen,
  }),
  SavedCards: lazyRoute({
    title: words.cards.title,
    link: 'cards',
    load: () => require('./SavedCardsScreen').SavedCardsScreen,
  }),
};
