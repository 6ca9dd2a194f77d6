import * as Notifications from 'expo-notifications';

const CHANNEL = 'price-alerts';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';
export type LocalNotification = { title: string; body: string };

// Without a handler, a notification sent while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 asks for permission only once a channel exists. On iOS this does nothing.
function ensureChannel() {
  const importance = Notifications.AndroidImportance.HIGH;
  return Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Price alerts', importance });
}

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

export const notifications = {
  async permission(): Promise<NotificationPermission> {
    return permissionOf(await Notifications.getPermissionsAsync());
  },
  async askPermission(): Promise<void> {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  async send(content: LocalNotification): Promise<void> {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL } });
  },
  async clear(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },
  /** Reports each tap, including one that came before anything was listening. */
  onTap(listener: () => void): () => void {
    const handle = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handle();
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
