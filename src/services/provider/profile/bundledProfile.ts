import bundled from '../../../../provider-profile.json';

/** The profile that a publisher built in, as text; null in the project as it ships. */
export const BUNDLED_PROFILE: string | null = bundled && JSON.stringify(bundled, null, 2);
