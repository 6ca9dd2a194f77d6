import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

// Holds the entries that an earlier install may have left, until they are known to be gone.
const LEFTOVERS = 'keychainLeftovers';

async function removeLeftovers(): Promise<void> {
  const services = await AsyncStorage.getItem(LEFTOVERS);
  if (services === null) return;
  for (const service of services.split(' ')) await Keychain.resetGenericPassword({ service });
  await AsyncStorage.removeItem(LEFTOVERS);
}

export const vault = {
  unavailable: 'The keychain is unavailable. Unlock the device and try again.',
  forgetsUnlessAsked: false,
  /** iOS keeps keychain entries through an uninstall. Settings go with the app, so only a new install has none. */
  async forgetIfNewInstall(services: readonly string[]): Promise<void> {
    if ((await AsyncStorage.getAllKeys()).length === 0)
      await AsyncStorage.setItem(LEFTOVERS, services.join(' '));
    await removeLeftovers();
  },
  async read(service: string): Promise<string | null> {
    await removeLeftovers();
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(service: string, value: string, _isRemembered: boolean): Promise<void> {
    await removeLeftovers();
    const saved = await Keychain.setGenericPassword(service, value, {
      service,
      // Background alert checks run while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('The keychain refused the write');
  },
  async remove(service: string): Promise<void> {
    await Keychain.resetGenericPassword({ service });
  },
};
