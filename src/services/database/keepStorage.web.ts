let hasAsked = false;

/** A browser that is short of room may clear a site's data, unless it has agreed to keep it. */
export function askToKeepStorage(): void {
  if (!hasAsked) navigator.storage.persist().catch(() => undefined);
  hasAsked = true;
}
