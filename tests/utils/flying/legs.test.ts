import { requestedHoursMs } from '../../../scripts/server/madeUpWeather';
import { planRoute } from '../../../src/utils/flying/legs';
import { DEFAULT_LIMITS } from '../../../src/utils/flying/limits';
import { chartPoints } from '../../../src/utils/flying/routeChart';
import { HOUR_MS, toInstant } from '../../../src/utils/flying/time';
import { anAirfield, anHour } from '../../fakes/samples';

const NOON = Date.parse('2027-06-01T10:00Z');
const stop = (lat: number, windKt = 0, windDirDeg = 360, lon = -4) => ({
  airfield: anAirfield({ lat, lon }),
  forecast: {
    fetchedAt: toInstant(NOON),
    hours: requestedHoursMs(NOON).map(ms =>
      anHour({ time: toInstant(ms), windKt, windDirDeg, gustKt: windKt }),
    ),
  },
});
const plan = (stops: Parameters<typeof planRoute>[0], departMs = NOON, nowMs = NOON) =>
  planRoute(stops, { tasKt: 80, departMs }, DEFAULT_LIMITS, nowMs);

test('a round trip, each leg starting when the last ends', () => {
  const { legs, arrival } = plan([stop(40, 20), stop(41, 20), stop(40, 20)]);
  expect(legs.map(leg => leg.groundspeedKt)).toEqual([60, 100]);
  expect((arrival.atMs! - NOON) / HOUR_MS).toBeCloseTo(1.6);
});

test('the wind is the vector mean of the ends', () => {
  expect(plan([stop(40, 20, 300), stop(41, 20, 60)]).legs[0].groundspeedKt).toBe(70);
});

test('a slow leg is flagged, and one without headway has no time', () => {
  expect(plan([stop(40, 61), stop(41, 61)]).legs[0]).toMatchObject({
    isSlow: true,
    groundspeedKt: 19,
  });
  expect(plan([stop(40, 80), stop(41, 80)])).toMatchObject({
    eteMs: null,
    arrival: { atMs: null, color: 'unknown' },
  });
});

test('without a usable forecast the time is for still air and the light grey', () => {
  for (const route of [
    plan([stop(40), stop(41)], NOON, NOON + 49 * HOUR_MS),
    plan([{ ...stop(40), forecast: null }, stop(41)]),
  ]) {
    expect(route).toMatchObject({
      isStillAir: true,
      departure: { color: 'unknown' },
      arrival: { color: 'unknown' },
    });
    expect(route.eteMs! / HOUR_MS).toBeCloseTo(0.75);
  }
});

test('an end in the dark is not green', () => {
  expect(plan([stop(40), stop(41)], NOON + 10 * HOUR_MS)).toMatchObject({
    departure: { color: 'green' },
    arrival: { isDark: true, color: 'yellow' },
  });
});

test('the same airfield twice has no course and takes no time', () => {
  expect(plan([stop(40), stop(40)]).legs).toMatchObject([{ courseDeg: null, eteMs: 0 }]);
});

test('the date line is crossed the short way, on the chart too', () => {
  const stops = [stop(0, 0, 0, 179.5), stop(0, 0, 0, -179.5)];
  expect(plan(stops).distanceNm).toBeCloseTo(60);
  expect(
    chartPoints(
      stops.map(({ airfield }) => airfield),
      200,
      100,
    ).map(point => point.x),
  ).toEqual([-100, 100]);
});
