import { countryName } from '@/domain/nationalities';
import { formatDate } from '@/domain/timeWords';
import type { Traveler } from '@/domain/travelers';
import { strings } from '@/mobile/constants/strings';

/** "Born 14 Mar 1990 · India · Passport ••567" */
export function describeTraveler({
  dob,
  nationality,
  passportNo,
}: Pick<Traveler, 'dob' | 'nationality' | 'passportNo'>): string {
  const { born, passportEnding } = strings.travelers;
  return [
    born(formatDate(dob, 'd MMM yyyy')),
    countryName(nationality),
    passportNo && passportEnding(passportNo.slice(-3)),
  ]
    .filter(Boolean)
    .join(' · ');
}
