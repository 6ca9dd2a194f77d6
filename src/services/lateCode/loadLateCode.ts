/** A phone holds all of the code, so only a browser can fail to get it. */
export function loadLateCode<T>(load: () => Promise<T>): Promise<T> {
  return load();
}
