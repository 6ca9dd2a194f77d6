import { device, failIfBroken } from '../device';

export default {
  async getItem(key) {
    failIfBroken('preferenceReads');
    return device.preferences.get(key) ?? null;
  },
  async getAllKeys() {
    failIfBroken('preferenceReads');
    return [...device.preferences.keys()];
  },
  async setItem(key, value) {
    failIfBroken('preferenceWrites');
    device.preferences.set(key, value);
  },
  async removeItem(key) {
    failIfBroken('preferenceWrites');
    device.preferences.delete(key);
  },
};
