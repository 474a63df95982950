import { weekWith } from '../fakes/weather';

const lastDay = Object.fromEntries(
  Array.from({ length: 12 }, (_, hour) => [`06-10T${12 + hour}`, null]),
);

/** A week that holds a slot of every kind, and the widest values that a cell has to fit. */
export const VARIED_WEEK = weekWith({
  ...lastDay,
  '06-04T10': { windKt: 9, gustKt: 10, windDirDeg: 20 },
  '06-04T13': { windKt: 10, gustKt: 15, windDirDeg: 30, tempC: 31 },
  '06-04T14': { windKt: 14.2, gustKt: 21, windDirDeg: 10, tempC: 32 },
  '06-05T05': { tempC: 9, dewPointC: 6, lowCloudPct: 90 },
  '06-05T10': { visM: null, gustKt: null },
  '06-05T15': { weatherCode: 95, precipMm: 4 },
  '06-06T05': { visM: 4960 },
  '06-06T10': { windKt: 7, gustKt: 12, windDirDeg: 360 },
  '06-06T16': { windKt: 8, gustKt: 15 },
  '06-07T04': { tempC: 9, dewPointC: 7, lowCloudPct: 0 },
  '06-07T12': { windKt: 15.1, gustKt: 17 },
  '06-08T06': { precipMm: 0.8 },
  '06-08T10': { dewPointC: null, lowCloudPct: 100 },
  '06-09T15': { windKt: 55, gustKt: 70 },
});

/** Where each kind of slot stands among the 21 cells. */
export const KINDS = { green: 0, yellow: 1, red: 2, missing: 4, unknown: 20 };
