import { device, failIfBroken } from '../device';

export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const cancelAllScheduledNotificationsAsync = async () => undefined;
export const dismissAllNotificationsAsync = async () => void (device.notified = []);
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => void (device.lastTap = null);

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

export async function scheduleNotificationAsync({ content }) {
  failIfBroken('notifications');
  device.notified.push(content);
}

export function addNotificationResponseReceivedListener(listener) {
  device.tapListeners.add(listener);
  return { remove: () => device.tapListeners.delete(listener) };
}
