import type { vault as nativeVault } from './vault';

// A browser has no keychain. Session storage ends with the tab, and local storage is used only when the user asks.
export const vault: typeof nativeVault = {
  unavailable: 'The browser’s storage is unavailable. Allow site data and try again.',
  forgetsUnlessAsked: true,
  forgetIfNewInstall: async () => undefined,
  read: async (name) => sessionStorage.getItem(name) ?? localStorage.getItem(name),
  async write(name, value, isRemembered) {
    const [kept, other] = isRemembered ? [localStorage, sessionStorage] : [sessionStorage, localStorage];
    kept.setItem(name, value);
    other.removeItem(name);
  },
  remove: async (name) => [localStorage, sessionStorage].forEach((storage) => storage.removeItem(name)),
};
