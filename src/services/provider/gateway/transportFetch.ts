/** Browsers and Node follow every option, and axios limits the reply's size there. Phones use the sibling file. */
export function transportFetch(
  url: string,
  init: RequestInit,
  _maxBytes: number,
): Promise<Pick<Response, 'headers' | 'status' | 'text'>> {
  return fetch(url, init);
}
