import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { i18n } from '../../i18n/language';
import type { Notifier, TapListener } from './message';

const CHANNEL = 'inbox';

let listening: TapListener | undefined;
/** A tap that came before anyone listened, as the one that starts the app does. */
let unheard: Notification | undefined;

function deliver(notification: Notification | undefined): void {
  if (!listening) unheard = notification;
  else if (notification?.id) listening({ id: notification.id, subject: notification.data ?? {} });
}

function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) deliver(detail.notification);
  return Promise.resolve();
}

// Notifee wants this handler at load, since Android may run it with no screen mounted.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent((event) => void onEvent(event));

export const notifier: Notifier = {
  async prepare() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async show({ id, title, body, subject }) {
    const channelId = await notifee.createChannel({
      id: CHANNEL,
      name: i18n.t('notifications.title'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: subject,
      // Without a press action, a tap on Android does not open the app.
      android: { channelId, pressAction: { id: 'default' } },
    });
  },

  onTap(listener) {
    listening = listener;
    deliver(unheard);
    unheard = undefined;
    return () => {
      listening = undefined;
    };
  },
};
