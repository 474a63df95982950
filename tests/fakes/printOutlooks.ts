// Prints this process's offset from UTC, then a digest of outlooks at seeded places and times.
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { madeUpReply } from '../../scripts/server/madeUpWeather';
import { DEFAULT_LIMITS } from '../../src/utils/flying/limits';
import { buildOutlook } from '../../src/utils/flying/outlook';
import { parseForecast } from '../../src/utils/openMeteo/response';
import { anAirfield } from './samples';

const times = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});
const outlooks = fc
  .sample(fc.tuple(times, fc.integer({ min: -70, max: 80 })), { seed: 1, numRuns: 40 })
  .map(([now, lat]) => {
    const airfield = anAirfield({ lat });
    return buildOutlook(
      { fetchedAt: now.toISOString(), hours: parseForecast(madeUpReply(airfield, now.getTime())) },
      airfield,
      DEFAULT_LIMITS,
      now,
    );
  });
console.log(
  `${new Date().getTimezoneOffset()}\n${createHash('sha256').update(JSON.stringify(outlooks)).digest('hex')}`,
);
