import AsyncStorage from '@react-native-async-storage/async-storage';

import { explainFailure } from '@/utils/explainedError';

// The acceptance is last, so a wipe that stops part-way can be run again from Settings.
const NAMES = [
  'providerProfile',
  'providerSpending',
  'quoteCurrencies',
  'watchlistSort',
  'historySort',
  'noticeAcceptance',
] as const;
const UNWRITABLE = 'Could not save to this device. Its storage may be full or blocked.';

type PreferenceName = (typeof NAMES)[number];

export function readPreference(name: PreferenceName): Promise<string | null> {
  return explainFailure('The settings on this device could not be read.', () => AsyncStorage.getItem(name));
}

export function writePreference(name: PreferenceName, value: string): Promise<void> {
  return explainFailure(UNWRITABLE, () => AsyncStorage.setItem(name, value));
}

export function removePreference(name: PreferenceName): Promise<void> {
  return explainFailure(UNWRITABLE, () => AsyncStorage.removeItem(name));
}

export async function clearPreferences(): Promise<void> {
  for (const name of NAMES) await removePreference(name);
}
