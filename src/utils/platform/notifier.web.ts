import type { AlertNotifier } from './contracts';

const supported = 'Notification' in window;
const shown = new Map<Notification, string>();
let openListener: ((airfieldId: string) => void) | null = null;

function close(matches: (airfieldId: string) => boolean) {
  for (const [notification, airfieldId] of shown) {
    if (matches(airfieldId)) {
      notification.close();
      shown.delete(notification);
    }
  }
}

export const notifier: AlertNotifier = {
  // Each notification has its own handler.
  listen() {},

  requestPermission: async () =>
    supported && (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied',
  currentPermission: async () =>
    supported && Notification.permission === 'granted' ? 'granted' : 'denied',

  async schedule({ airfieldId }, { title, body }) {
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      openListener?.(airfieldId);
    };
    shown.set(notification, airfieldId);
  },

  cancel: async airfieldId => close(id => id === airfieldId),
  cancelAll: async () => close(() => true),

  onOpen(listener) {
    openListener = listener;
    return () => {
      openListener = null;
    };
  },

  openSettings: null,
};
