// The only part of the gateway that is always loaded, so that it can be ended at any moment.
let current = new AbortController();
let change: Promise<unknown> = Promise.resolve();

/** Aborts when the gateway is next ended. It comes once a change under way is stored, so what is read next is current. */
export async function gatewayLifetime(): Promise<AbortSignal> {
  const { signal } = current;
  await change;
  return signal;
}

/** Cancels every job, waiting or in flight. The next gateway is made from what is stored once `work` is done. */
export function endGateway(work?: () => Promise<void>): Promise<void> {
  current.abort();
  current = new AbortController();
  const result = change.then(() => work?.());
  change = result.catch(() => undefined);
  return result;
}
