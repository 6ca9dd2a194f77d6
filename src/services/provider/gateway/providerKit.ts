// The one entry to axios, zod and JMESPath, so that they load together and only once a provider is used.
export { ProfileMarketDataSource } from './ProfileMarketDataSource';
export { readProfile, readSavedProfile } from '../profile/readProfile';
export { searchProvider } from './searchProvider';
export { forcedMs, scansADay } from './allowance';
