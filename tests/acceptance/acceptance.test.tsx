import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launch } from '../../src/store/lifecycle';
import { refresh } from '../../src/store/refresh';
import { DEFAULT_LIMITS } from '../../src/utils/flying/limits';
import type { HourForecast } from '../../src/utils/flying/model';
import { HOUR_MS } from '../../src/utils/flying/time';
import { phone } from '../fakes/phone';
import { aFlight, anAirfield } from '../fakes/samples';
import { DRAWN, lights, openApp, press, returnToApp, type, verdict } from '../fakes/screens';
import { NOW, weekWith } from '../fakes/weather';
import { launchAs, setUpWorld, storedRecord, storeRecord, world } from '../fakes/world';

jest.mock('../../src/utils/platform/catalogueFiles', () => require('../fakes/fixtureCatalogue'));
setUpWorld();

async function openMiddayWith(noon: Partial<HourForecast>) {
  world.weather.behaviour = weekWith({ '06-04T10': noon });
  launchAs();
  await openApp();
  await press(/^Friday\s4, midday/);
}

async function reopenWithoutNetwork(hoursLater: number) {
  launchAs();
  await refresh();
  world.weather.close();
  jest.setSystemTime(NOW + hoursLater * HOUR_MS);
  launch();
  await openApp();
  await act(() => phone.listeners.network({ isConnected: false }));
}

const launchWithRoute = () =>
  launchAs({
    airfields: [anAirfield(), anAirfield({ id: 'north', name: 'Norte', lat: 41.2, isHome: false })],
    routes: [
      {
        id: 'route',
        name: 'Up north',
        airfieldIds: ['vega', 'north'],
        tasKt: 80,
        departAt: '2027-06-04T10:00:00Z',
      },
    ],
  });

test('acceptance 1: on a fresh install, "ab" finds an airfield that fills in runways and elevation', async () => {
  launch();
  await openApp();
  await press('I understand and accept');
  await type('Name, town or code', 'ab');
  await press(/Abbot's "Folly", Upper/);
  expect(await screen.findByDisplayValue('07/25', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(screen.getByLabelText('Elevation (ft)')).toHaveDisplayValue('2100');
});

test('acceptance 2: 360/15 on runway 09/27 is red for crosswind', async () => {
  await openMiddayWith({ windDirDeg: 360, windKt: 15, gustKt: 15 });
  expect(verdict()).toHaveTextContent(/^Crosswind 15 kt at 12:00/);
  expect(screen.getByLabelText(/^12:00: red/)).toBeOnTheScreen();
});

test('acceptance 3: 090/12 is yellow', async () => {
  await openMiddayWith({ windKt: 12, gustKt: 12 });
  expect(screen.getByLabelText(/^12:00: yellow.*Sets the light: Wind 12/)).toBeOnTheScreen();
});

test('acceptance 4: 10 gusting 22 is red for spread', async () => {
  await openMiddayWith({ windKt: 10, gustKt: 22 });
  expect(screen.getByLabelText(/^12:00: red.*Sets the light: Gust spread 12/)).toBeOnTheScreen();
});

test('acceptance 5: offline, the cached lights show with a banner and their age', async () => {
  await reopenWithoutNetwork(3);
  expect(lights(/green/)).toHaveLength(21);
  expect(screen.getByText('Offline. The forecast is 3 h old.')).toBeOnTheScreen();
});

test('acceptance 6: a cache over 48 hours old is grey', async () => {
  await reopenWithoutNetwork(49);
  expect(lights(/unknown\. Forecast too old/)).toHaveLength(21);
});

test('acceptance 7: a midday cell lists 11:00 to 13:00 with the rule highlighted', async () => {
  await openMiddayWith({ visM: 3000 });
  expect(
    screen.getAllByLabelText(/^\d\d:\d\d: /).map(hour => hour.props.accessibilityLabel.slice(0, 5)),
  ).toEqual(['11:00', '12:00', '13:00']);
  expect(screen.getByTestId('sets-light', DRAWN)).toHaveTextContent(
    /^Visibility 3 km.*Sets the light/,
  );
});

test('acceptance 8: km/h and °F change the display and not the stored limits', async () => {
  launchAs();
  await openApp();
  await press('Settings', 'tab');
  await press(/^km\/h$/, 'radio');
  await press('°F', 'radio');
  await press(/^Your limits/);
  expect(screen.getByLabelText('Mean wind (km/h)')).toHaveDisplayValue('27.78');
  await press('Save');
  await press('Today', 'tab');
  await press(/^Friday\s4, midday/);
  expect(screen.getByLabelText(/^12:00: green.*11\skm\/h.*64\s°F/)).toBeOnTheScreen();
  expect(storedRecord('pilot')).toMatchObject({
    limits: DEFAULT_LIMITS,
    limitsUpdatedAt: new Date(NOW).toISOString(),
  });
});

test('acceptance 9: five flights suggest a mean of 18, and accepting updates the limits', async () => {
  const flights = [8, 10, 12, 18, 22].map(meanKt =>
    aFlight({ id: `${meanKt}`, meanKt, crossKt: 2, comfort: meanKt === 22 ? 'too_much' : 'easy' }),
  );
  storeRecord('logbook', { flights, suggestionsAnswered: false });
  launchAs();
  await openApp();
  await press('Logbook', 'tab');
  expect(screen.getByText('Mean wind: from 15 kt to 18 kt')).toBeOnTheScreen();
  await press(/^Crosswind: from/, 'switch');
  await press('Accept');
  expect(storedRecord('pilot').limits).toEqual({ ...DEFAULT_LIMITS, maxMeanKt: 18 });
  expect(screen.queryByText('Suggest limits')).toBeNull();
});

test('acceptance 10: 60 NM at 80 kt into 20 kt takes 1 h 00 min', async () => {
  const headwind = { windKt: 20, windDirDeg: 360, gustKt: 20 };
  world.weather.behaviour = weekWith({ '06-04T10': headwind });
  launchWithRoute();
  await openApp();
  await press('Route', 'tab');
  await press(/^Up north/);
  expect(screen.getByLabelText(/^Leg 1/)).toHaveTextContent(/60 NM.*60 kt.*ETE1 h 00 min/);
});

test('acceptance 11: denied notifications show a message with a link to settings', async () => {
  phone.allowsNotifications = false;
  launchAs();
  await openApp();
  await press('Settings', 'tab');
  await press('Alerts');
  await press('Alert me', 'switch');
  await press('Open system settings', 'link');
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.allowsNotifications = true;
  await returnToApp();
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
});

test('acceptance 12: deleting an airfield makes its route invalid and removes its cache', async () => {
  launchWithRoute();
  await openApp();
  expect(phone.stored.has('forecast/north')).toBe(true);
  await press(/Change airfield/);
  await press('Edit Norte');
  await press('Delete airfield');
  await press(/^Delete$/);
  await press('Back');
  await press('Route', 'tab');
  expect(screen.getByText(/^Invalid: one of its airfields/)).toBeOnTheScreen();
  expect(phone.stored.has('forecast/north')).toBe(false);
});
