import * as Notifications from 'expo-notifications';

const CHANNEL = 'price-alerts';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';
export type LocalNotification = { title: string; body: string };

// Without a handler, a notification sent while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no drop-down for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates Android's channel if need be, and says whether the user has left it on. iOS has no channels. */
async function openChannel(): Promise<boolean> {
  if (process.env.EXPO_OS !== 'android') return true;
  const { HIGH, NONE } = Notifications.AndroidImportance;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Price alerts',
    importance: HIGH,
  });
  return channel?.importance !== NONE;
}

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

export const notifications = {
  async permission(): Promise<NotificationPermission> {
    const permission = permissionOf(await Notifications.getPermissionsAsync());
    // Android still reports "granted" when only the channel is off, and then drops what is sent to it.
    return permission === 'granted' && !(await openChannel()) ? 'denied' : permission;
  },
  async askPermission(): Promise<void> {
    // Android 13 asks only once a channel exists.
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  async send(content: LocalNotification): Promise<void> {
    if (!(await openChannel())) throw new Error('The notification channel is switched off');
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
