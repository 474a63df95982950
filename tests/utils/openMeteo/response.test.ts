import { replyOf } from '../../../scripts/server/madeUpWeather';
import { parseForecast } from '../../../src/utils/openMeteo/response';
import { outsideJson, withOutsideData } from '../../fakes/outsideData';
import { anHour } from '../../fakes/samples';

const reply = replyOf([anHour()]);

test.each([
  ['windKt', -1],
  ['gustKt', -0.1],
  ['visM', -5],
  ['windDirDeg', 361],
  ['lowCloudPct', 101],
  ['precipMm', -1],
  ['tempC', '18'],
])('%s of %j is missing', (field, value) => {
  expect(parseForecast(replyOf([anHour({ [field]: value })]))).toEqual([anHour({ [field]: null })]);
});

test('a variable that no model supplies is all null', () => {
  const body = {
    ...replyOf([anHour({ visM: null })]),
    hourly_units: { ...reply.hourly_units, visibility: 'undefined' },
  };
  expect(parseForecast(body)).toEqual([anHour({ visM: null })]);
});

test.each([
  null,
  { error: true },
  { ...reply, utc_offset_seconds: 7200 },
  replyOf([anHour(), anHour()]),
  replyOf([anHour({ time: 'soon' })]),
])('body %# is refused', body => {
  expect(() => parseForecast(body)).toThrow(/No forecast/);
});

withOutsideData('a real reply in other units is refused', () => {
  expect(() => parseForecast(outsideJson('open-meteo/toronto-other-units.json'))).toThrow(
    /wrongUnits/,
  );
});
