// The shape of the three generated files. Each table is one long string of lines, which loads and
// scans many times faster than 48,000 objects, above all on Hermes. Line N of every string is the
// same airfield, and the likeliest to be wanted come first.

/** Follows a code in `words`, where a space follows any other word. */
export const CODE_END = '|';

export interface SearchTable {
  /** Folded words and codes, each after a space. */
  words: string;
  /** A `ListedAirfield` as JSON. */
  listed: string;
}

/** `code` is left off where it equals the ident. */
export type ListedAirfield = [
  ident: string,
  name: string,
  country: string,
  runwayCount: number,
  code?: string,
];

export interface DetailTable {
  /** An `AirfieldDetail` as JSON on each line. */
  details: string;
}

export type AirfieldDetail = [
  lat: number,
  lon: number,
  elevationFt: number | null,
  timeZone: string,
  runways: RunwayDetail[],
  frequencies: FrequencyDetail[],
];
export type RunwayDetail = [
  designator: string,
  headingTrueDeg: number | null,
  headingEstimated: boolean,
  lengthFt: number | null,
  surface: string | null,
  closed: boolean,
];
export type FrequencyDetail = [type: string, description: string, mhz: number];

export interface CatalogueSource {
  /** OurAirports' own files, or the poorer copy that stands in when they cannot be downloaded. */
  kind: 'official' | 'snapshot';
  /** YYYY-MM-DD. */
  date: string;
  airfieldCount: number;
}
