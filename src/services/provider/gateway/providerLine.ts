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

export { endGateway as cutLine, gatewayLifetime as lineSignal } from './lifetime';
