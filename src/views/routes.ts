import {
  useNavigation,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LocalDate, SlotName } from '../utils/flying/model';
import { LINK_PREFIX } from '../utils/widget/buildSnapshot';

export type TabParams = {
  /** `airfield` is an id to switch to, from the widget or a notification. */
  Today: { airfield?: string } | undefined;
  Route: undefined;
  Logbook: undefined;
  Settings: undefined;
};

export type StackParams = {
  Disclaimer: undefined;
  NewerData: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Slot: { airfieldId: string; date: LocalDate; slot: SlotName };
  Airfields: undefined;
  Search: undefined;
  /** A saved airfield by `id`, one from the catalogue by `ident`, or else an empty form. */
  Airfield: { id?: string; ident?: string; focus?: 'runways' } | undefined;
  Limits: undefined;
  RouteEdit: { id?: string } | undefined;
  Flight: { id?: string } | undefined;
  Alerts: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const useScreens = () => useNavigation<NativeStackNavigationProp<StackParams>>();

/** The widget's deep link on a phone; in a browser, the address bar and the back button. */
export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Disclaimer: 'welcome',
      NewerData: 'update',
      Tabs: {
        screens: { Today: 'today', Route: 'routes', Logbook: 'logbook', Settings: 'settings' },
      },
      Slot: 'slot/:airfieldId/:date/:slot',
      Airfields: 'airfields',
      Search: 'search',
      Airfield: 'airfield',
      Limits: 'limits',
      RouteEdit: 'route',
      Flight: 'flight',
      Alerts: 'alerts',
      About: 'about',
    },
  },
};
