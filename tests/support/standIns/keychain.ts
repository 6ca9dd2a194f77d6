import { device, failIfBroken } from '../device';

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };

export async function getGenericPassword({ service }) {
  failIfBroken('keychain');
  return device.keychain.get(service) ?? false;
}

export async function setGenericPassword(username, password, { service, accessible }) {
  failIfBroken('keychain');
  device.keychain.set(service, { username, password, accessible });
  return { service };
}

export async function resetGenericPassword({ service }) {
  failIfBroken('keychain');
  return device.keychain.delete(service);
}
