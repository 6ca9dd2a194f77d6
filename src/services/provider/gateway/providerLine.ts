// The part of the way to the provider that is always loaded, so that it can be cut at any moment.
import type { Spending } from './allowance';
import type { RequestQueue } from './RequestQueue';

/** Where spending is kept between runs. */
export type Ledger = {
  read: (origin: string) => Promise<Spending | undefined>;
  write: (origin: string, spending: Spending) => void;
};

/** The app wires in its own clock and ledger. The terminal's commands store nothing. */
export const line = {
  now: () => new Date(),
  ledger: null as Ledger | null,
  queues: new Map<string, Promise<RequestQueue>>(),
};

let open = new AbortController();
let change: Promise<unknown> = Promise.resolve();

/** Aborts at the next cut. It comes once a change under way is stored, so what is read next is current. */
export async function lineSignal(): Promise<AbortSignal> {
  const { signal } = open;
  await change;
  return signal;
}

/** Cancels every request, waiting or in flight, and holds new ones back until `work` is done. */
export function cutLine<T>(work: () => Promise<T>): Promise<T> {
  open.abort();
  open = new AbortController();
  const result = change.then(work);
  change = result.catch(() => undefined);
  return result;
}
