import names from './data/countries.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** In alphabetical order. */
export const COUNTRIES: Country[] = Object.entries(names).map(([code, name]) => ({ code, name }));

const byCode = new Map(Object.entries(names));

export const countryName = (code: string): string => byCode.get(code) ?? code;
