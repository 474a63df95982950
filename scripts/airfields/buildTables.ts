import { find as findTimeZones } from 'geo-tz/all';
import { APOSTROPHE, foldWords } from '../../src/utils/catalogue/fold';
import {
  CODE_END,
  type AirfieldDetail,
  type DetailTable,
  type FrequencyDetail,
  type ListedAirfield,
  type RunwayDetail,
  type SearchTable,
} from '../../src/utils/catalogue/tables';
import { AIRBAND_MHZ } from '../../src/utils/flying/airband';
import { declinationOn } from '../../src/utils/flying/declination';
import { parseEnd } from '../../src/utils/flying/designator';
import type { Position } from '../../src/utils/flying/model';
import type { AirportRow, FrequencyRow, Rows, RunwayRow } from './rows';
import { runwayHeading } from './runwayHeading';

/** In the order that search lists them. Heliports, seaplane bases and closed airports are left out. */
const TYPES = ['large_airport', 'medium_airport', 'small_airport'];
const WITHDRAWN_NAME = /[[(].*\b(duplicate|delete)\b/i;
const HELIPAD = /^H|^\d+H$/i;

function byAirport<Row extends { airport_ident: string }>(rows: Row[]) {
  const groups = new Map<string, Row[]>();
  rows.forEach(row =>
    groups.set(row.airport_ident, [...(groups.get(row.airport_ident) ?? []), row]),
  );
  return (airport: AirportRow) => groups.get(airport.ident) ?? [];
}

/** An end that is unreadable takes its name from the other; "?" is left for the pilot to fill in. */
function designatorOf({ le_ident, he_ident }: RunwayRow): string {
  const [first, second] = [parseEnd(le_ident), parseEnd(he_ident)];
  return `${first?.name ?? second?.opposite ?? '?'}/${second?.name ?? first?.opposite ?? '?'}`;
}

function runwayDetail(row: RunwayRow, airport: Position, declinationDeg: number): RunwayDetail {
  const designator = designatorOf(row);
  const { headingDeg, estimated } = runwayHeading(row, designator, airport, declinationDeg);
  return [
    designator,
    headingDeg,
    estimated,
    row.length_ft || null,
    row.surface || null,
    row.closed,
  ];
}

const frequencyDetails = (rows: FrequencyRow[]) =>
  rows.flatMap(({ type, description, frequency_mhz: mhz }): FrequencyDetail[] =>
    mhz !== null && mhz >= AIRBAND_MHZ[0] && mhz <= AIRBAND_MHZ[1]
      ? [[type, description, mhz]]
      : [],
  );

/** The one that pilots use comes first. */
const codesOf = (airport: AirportRow) =>
  [
    airport.icao_code,
    airport.gps_code,
    airport.local_code,
    airport.ident,
    airport.iata_code,
  ].filter(Boolean);

function wordsOf(airport: AirportRow): string[] {
  const text = [airport.name, airport.municipality, airport.keywords].join(' ');
  const codes = codesOf(airport).map(code => foldWords(code).join('') + CODE_END);
  // L'Aquila is found both as "laquila" and as "aquila".
  return [...codes, ...foldWords(text), ...foldWords(text.replace(APOSTROPHE, ' '))];
}

const spaced = (words: string[]) => ` ${[...new Set(words)].join(' ')} `;
const lines = (texts: string[]) => texts.map(text => `${text}\n`).join('');
/** Five decimals are about a metre. */
const trimDegrees = (degrees: number) => Number(degrees.toFixed(5));

/** `today` sets the magnetic declination. */
export function buildTables(
  rows: Rows,
  today: Date,
): { search: SearchTable; details: DetailTable; count: number } {
  const declinationAt = declinationOn(today);
  const runwaysAt = byAirport(rows.runways.filter(row => !HELIPAD.test(row.le_ident)));
  const frequenciesAt = byAirport(rows.frequencies);

  const standing = (airport: AirportRow) =>
    (runwaysAt(airport).length > 0 ? 0 : 100) +
    (airport.elevation_ft === null ? 10 : 0) +
    TYPES.indexOf(airport.type);
  const airports = rows.airports
    .filter(airport => TYPES.includes(airport.type) && !WITHDRAWN_NAME.test(airport.name))
    .sort((a, b) => standing(a) - standing(b));
  if (airports.length === 0) {
    throw new Error(`airports.csv has no row of type ${TYPES.join(', ')}`);
  }

  function listed(airport: AirportRow): ListedAirfield {
    const row = [
      airport.ident,
      airport.name,
      airport.iso_country,
      runwaysAt(airport).length,
    ] as const;
    const [code] = codesOf(airport);
    return code === airport.ident ? [...row] : [...row, code];
  }

  function detail(airport: AirportRow): AirfieldDetail {
    const position = { lat: airport.latitude_deg, lon: airport.longitude_deg };
    return [
      trimDegrees(position.lat),
      trimDegrees(position.lon),
      airport.elevation_ft,
      // geo-tz has the real borders; the small lookup that the app carries is wrong for some 800 airfields.
      findTimeZones(position.lat, position.lon)[0]!,
      runwaysAt(airport).map(row => runwayDetail(row, position, declinationAt(position))),
      frequencyDetails(frequenciesAt(airport)),
    ];
  }

  return {
    count: airports.length,
    search: {
      words: lines(airports.map(airport => spaced(wordsOf(airport)))),
      listed: lines(airports.map(airport => JSON.stringify(listed(airport)))),
    },
    details: { details: lines(airports.map(airport => JSON.stringify(detail(airport)))) },
  };
}
