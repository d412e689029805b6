import { COUNTRIES, countryName } from './places/countries';
import { fold } from './places/spelling';

export const HOME_COUNTRY = 'IN';

const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE Emirati',
  CA: 'Canadian',
  CH: 'Swiss',
  CN: 'Chinese',
  FR: 'French',
  GB: 'UK Britain British England',
  NL: 'Dutch Holland',
  TR: 'Turkey',
  US: 'USA American',
};

/** Codes of the countries that match a name or a nationality ("Nepali"), India first. */
export function searchCountries(typed: string): string[] {
  const words = fold(typed.replace(/\./g, ''));
  return [...new Set([HOME_COUNTRY, ...COUNTRIES.map(({ code }) => code)])].filter((code) => {
    const name = fold(countryName(code));
    return (
      words.startsWith(name) || ` ${name} ${fold(OTHER_NAMES[code] ?? '')}`.includes(` ${words}`)
    );
  });
}
