export const BACKUP = `
  -- A restored backup's profile, or null for none, until it has been stored with the settings.
  CREATE TABLE restoredProfile (profile TEXT);
`;
