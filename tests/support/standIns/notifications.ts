import { device, failIfBroken } from '../device';

export const AndroidImportance = { NONE: 2, HIGH: 6 };

let handler;

export const setNotificationHandler = (given) => void (handler = given);
export const cancelAllScheduledNotificationsAsync = async () => undefined;
export const dismissAllNotificationsAsync = async () => void (device.notified = []);
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => void (device.lastTap = null);

/** Android keeps the importance that the user chose, and answers with the channel as it now stands. */
export async function setNotificationChannelAsync(id, channel) {
  if (process.env.EXPO_OS !== 'android') return null;
  if (!device.channels.has(id)) device.channels.set(id, channel);
  return device.channels.get(id);
}

export async function getPermissionsAsync() {
  return { granted: device.permission === 'granted', canAskAgain: device.permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (device.permission === 'undetermined') {
    device.permissionPrompts += 1;
    device.permission = 'granted';
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ content, trigger }) {
  failIfBroken('notifications');
  const isAndroid = process.env.EXPO_OS === 'android';
  // No error tells the app that a channel is off.
  if (isAndroid && device.channels.get(trigger.channelId)?.importance === AndroidImportance.NONE) return;
  const { shouldShowBanner, shouldPlaySound } = await handler.handleNotification();
  device.notified.push(content);
  if (shouldShowBanner && (shouldPlaySound || !isAndroid)) device.droppedDown.push(content);
}

export function addNotificationResponseReceivedListener(listener) {
  device.tapListeners.add(listener);
  return { remove: () => device.tapListeners.delete(listener) };
}
