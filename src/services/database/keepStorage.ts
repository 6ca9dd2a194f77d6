/** A phone never clears an app's files by itself. */
export function askToKeepStorage(): void {}
