// What saving and reading a set-up need of zod and JMESPath, which load only once there is a profile.
export { readProfile, readSavedProfile } from '../profile/readProfile';
export { KEY_IN_PROFILE, profileHoldsKey } from './keyInProfile';
