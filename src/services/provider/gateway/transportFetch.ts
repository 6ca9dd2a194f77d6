/** `onReached` is called when the reply begins to arrive. */
type Download = { maxBytes: number; onReached: () => void };

/** Browsers and Node follow every option, and axios limits the reply's size there. Phones use the sibling file. */
export async function transportFetch(
  url: string,
  init: RequestInit,
  { onReached }: Download,
): Promise<Pick<Response, 'headers' | 'status' | 'text'>> {
  const response = await fetch(url, init);
  onReached();
  return response;
}
