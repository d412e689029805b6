import { countryName } from '@/domain/places/countries';
import { formatDate } from '@/domain/timeWords';
import type { Traveler } from '@/domain/travelers';
import { strings } from '@/mobile/constants/strings';

import { dotted } from './tripWords';

/** "Born 14 Mar 1990 · India · Passport ••567" */
export function describeTraveler({
  dob,
  nationality,
  passportNo,
}: Pick<Traveler, 'dob' | 'nationality' | 'passportNo'>): string {
  const { born, passportEnding } = strings.travelers;
  return dotted(
    born(formatDate(dob, 'd MMM yyyy')),
    countryName(nationality),
    passportNo && passportEnding(passportNo.slice(-3)),
  );
}
