import type { vault as nativeVault } from './vault';

// A browser has no keychain. Session storage ends with the tab.
export const vault: typeof nativeVault = {
  unavailable: 'The browser’s session storage is unavailable. Allow site data and try again.',
  forgetIfNewInstall: async () => undefined,
  read: async (name) => sessionStorage.getItem(name),
  write: async (name, value) => sessionStorage.setItem(name, value),
  remove: async (name) => sessionStorage.removeItem(name),
};
