import { account } from './account';
import { buses } from './buses';
import { checkout } from './checkout';
import { common } from './common';
import { enquiries } from './enquiries';
import { excursions } from './excursions';
import { flights } from './flights';
import { home } from './home';
import { hotels } from './hotels';
import { places } from './places';
import { support } from './support';
import { travelers } from './travelers';
import { trips } from './trips';

export const strings = {
  account,
  buses,
  checkout,
  common,
  enquiries,
  excursions,
  flights,
  home,
  hotels,
  places,
  support,
  travelers,
  trips,
};
