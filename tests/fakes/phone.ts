import type { WidgetSnapshot } from '../../src/utils/widget/snapshotShape';

type Listener = (event: object | string) => Promise<void>;
interface Posted {
  id: string;
  title: string;
  body: string;
  data: object;
  android: { channelId: string };
  ios: object;
}

export const newPhone = () => ({
  stored: new Map<string, string>(),
  isFull: false,
  allowsNotifications: true,
  notifications: [] as Posted[],
  channels: [] as object[],
  /** The notification whose tap started the app, on Android. */
  launchedBy: null as object | null,
  finishedTasks: [] as string[],
});

/** What the fake native modules hold, for a test to set and read. */
export const phone = {
  ...newPhone(),
  widget: null as WidgetSnapshot | null,
  listeners: {} as Record<
    'network' | 'notification' | 'backgroundNotification' | 'headless' | 'fetch' | 'fetchTimeout',
    Listener
  >,
};

const listen = (name: keyof typeof phone.listeners) => (listener: Listener) => {
  phone.listeners[name] = listener;
  return () => {};
};

const mmkv = {
  getString: (key: string) => phone.stored.get(key) ?? null,
  // Like the library, it answers true even when nothing was written.
  setString: (key: string, value: string) => phone.isFull || Boolean(phone.stored.set(key, value)),
  removeItem: (key: string) => phone.stored.delete(key),
  clearStore: () => Boolean((phone.stored = new Map())),
};
export const mmkvModule = {
  MMKVLoader: class {
    withInstanceID = () => this;
    disableIndexing = () => this;
    initialize = () => mmkv;
  },
};

export const netInfoModule = { configure() {}, addEventListener: listen('network') };

const settings = async () => ({ authorizationStatus: phone.allowsNotifications ? 1 : 0 });
export const notifeeModule = {
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  requestPermission: settings,
  getNotificationSettings: settings,
  isChannelBlocked: async () => false,
  createChannel: async (channel: object) => phone.channels.push(channel),
  displayNotification: async (posted: Posted) => phone.notifications.push(posted),
  getDisplayedNotifications: async () => phone.notifications,
  cancelNotification: async (id: string) =>
    (phone.notifications = phone.notifications.filter(posted => posted.id !== id)),
  cancelAllNotifications: async () => (phone.notifications = []),
  getInitialNotification: async () => phone.launchedBy,
  onBackgroundEvent: listen('backgroundNotification'),
  onForegroundEvent: listen('notification'),
};

export const backgroundFetchModule = {
  registerHeadlessTask: listen('headless'),
  configure: async (_: object, fetch: Listener, fetchTimeout: Listener) =>
    Object.assign(phone.listeners, { fetch, fetchTimeout }),
  finish: (taskId: string) => phone.finishedTasks.push(taskId),
};

export const widgetModule = {
  saveSnapshot: (json: string) => (phone.widget = json ? JSON.parse(json) : null),
};
