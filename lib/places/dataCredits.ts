export interface DataCredit {
  name: string;
  /** What the app takes from the source: a key of `places.creditSubjects` in the locale. */
  subject: 'towns' | 'airports' | 'businesses' | 'map';
  license: string;
  url: string;
}

/** The sources of the bundled place file and map tiles. */
export const DATA_CREDITS: readonly DataCredit[] = [
  { name: 'GeoNames', subject: 'towns', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    name: 'OurAirports',
    subject: 'airports',
    license: 'Public domain',
    url: 'https://ourairports.com/data/',
  },
  {
    name: 'Name Suggestion Index',
    subject: 'businesses',
    license: 'BSD 3-Clause',
    url: 'https://github.com/osmlab/name-suggestion-index/blob/main/LICENSE.md',
  },
  { name: 'Wikidata', subject: 'businesses', license: 'CC0', url: 'https://www.wikidata.org' },
  {
    name: 'Natural Earth',
    subject: 'map',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
];
