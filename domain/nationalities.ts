import countries from './countries.json';

export const HOME_COUNTRY = 'IN';

const NAMES: Record<string, string> = countries;
const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE Emirati',
  CH: 'Swiss',
  CN: 'Chinese',
  CA: 'Canadian',
  FR: 'French',
  GB: 'UK Britain British England',
  NL: 'Dutch Holland',
  TR: 'Turkey',
  US: 'USA American',
};

export const countryName = (code: string): string => NAMES[code] ?? code;

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .trim()
    .toLowerCase();

/** Codes of the countries that match a name or a nationality ("Nepali"), India first. */
export function searchCountries(typed: string): string[] {
  const words = folded(typed);
  return [...new Set([HOME_COUNTRY, ...Object.keys(NAMES)])].filter((code) => {
    const name = folded(countryName(code));
    return (
      words.startsWith(name) || ` ${name} ${folded(OTHER_NAMES[code] ?? '')}`.includes(` ${words}`)
    );
  });
}
