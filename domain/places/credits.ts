export interface DataCredit {
  /** What Padaav takes from it. */
  subject: string;
  source: string;
  url: string;
  licence: string;
  licenceUrl: string;
}

const CC_BY_4 = {
  licence: 'CC BY 4.0',
  licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

export const DATA_CREDITS: DataCredit[] = [
  { subject: 'Cities and towns', source: 'GeoNames', url: 'https://www.geonames.org/', ...CC_BY_4 },
  {
    subject: 'Airports',
    source: 'Airport Data by Aashish Vivekanand',
    url: 'https://airportdata.dev/',
    ...CC_BY_4,
  },
  {
    subject: 'Airport cities and time zones',
    source: 'Open Travel Data',
    url: 'https://github.com/opentraveldata/opentraveldata',
    licence: 'CC BY',
    licenceUrl: 'https://opentraveldata.github.io/opentraveldata/',
  },
];

/** The licences ask that changes be declared. */
export const DATA_CHANGES =
  'Padaav has shortened and corrected these lists, and added regions, landmarks and other names.';
