import * as Keychain from 'react-native-keychain';

export const vault = {
  unavailable: 'The keychain is unavailable. Unlock the device and try again.',
  async read(service: string): Promise<string | null> {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(service: string, value: string): Promise<void> {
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
