import type { notifications as nativeNotifications } from './notifications';

const nothing = async () => undefined;

// In a browser, alerts always show as a banner in the app.
export const notifications: typeof nativeNotifications = {
  permission: async () => 'unsupported',
  askPermission: nothing,
  send: () => Promise.reject(new Error('A browser build sends no notifications')),
  clear: nothing,
  onTap: () => () => undefined,
};
