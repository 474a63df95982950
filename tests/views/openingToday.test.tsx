import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { phone } from '../fakes/phone';
import { anAirfield } from '../fakes/samples';
import { openApp, press, settle } from '../fakes/screens';
import { launchAs, setUpWorld } from '../fakes/world';

setUpWorld();
beforeEach(() => {
  phone.listeners.notification = async () => {};
  launchAs({
    airfields: [anAirfield(), anAirfield({ id: 'north', name: 'Norte', isHome: false })],
    settings: { widgetAirfieldId: 'north' },
  });
});

const NOTIFICATION = { notification: { data: { airfieldId: 'north' } } };
const TAP = { type: 1, detail: NOTIFICATION };
const LINK = 'airfieldgonogo://today?airfield=north';

const shownName = () =>
  screen.getByRole('button', { name: /Change airfield/ }).props.accessibilityLabel.split(/[.,]/)[0];

describe('a notification', () => {
  test.each(['notification', 'backgroundNotification'] as const)(
    'leaves a slot for its airfield’s Today (%s)',
    async listener => {
      await openApp();
      await press(/^Fri.*midday/i);
      await act(() => phone.listeners[listener](TAP));
      await settle();
      expect(shownName()).toBe('Norte');
    },
  );

  test('is followed when iOS reports the tap before there are screens', async () => {
    await phone.listeners.notification(TAP);
    await openApp();
    expect(shownName()).toBe('Norte');
  });

  test('is followed when its tap started the app on Android', async () => {
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    phone.launchedBy = NOTIFICATION;
    await openApp();
    os.restore();
    expect(shownName()).toBe('Norte');
  });

  test('that is swiped away opens nothing', async () => {
    await openApp();
    await act(() => phone.listeners.notification({ ...TAP, type: 0 }));
    expect(shownName()).toBe('La Vega');
  });
});

describe('the widget', () => {
  test('starts the app on its airfield on iOS', async () => {
    await openApp(LINK);
    expect(shownName()).toBe('Norte');
  });

  test('starts the app on its airfield on Android', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LINK);
    await openApp();
    expect(shownName()).toBe('Norte');
  });

  test('leaves a slot for its airfield’s Today', async () => {
    await openApp();
    await press(/^Fri.*midday/i);
    const [, follow] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    await act(async () => follow({ url: phone.widget!.url }));
    await settle();
    expect(shownName()).toBe('Norte');
    expect(screen.queryByTestId('verdict', { includeHiddenElements: true })).toBeNull();
  });
});
