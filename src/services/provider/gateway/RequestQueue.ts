import PQueue from 'p-queue';

import { failureKindOf, MarketDataError } from '../../market-data/failures';
import type { Allowance } from './allowance';
import { isAutomatic, PURPOSES, type Errand } from './errand';

// Timers stand still while a phone sleeps, and an early reply shortens a wait, so the clock is read again.
const LOOK_AGAIN_MS = 250;

type Waiting = {
  automatic: boolean;
  priority: number;
  onWait: Errand['onWait'];
  refuse: (reason: MarketDataError) => void;
};

/** One provider's requests. Automatic ones have a lane of their own, so that their longer waits hold no other up. */
export class RequestQueue {
  readonly allowance: Allowance;
  private readonly lanes = { own: new PQueue(), automatic: new PQueue() };
  private readonly waiting = new Set<Waiting>();
  private readonly onSpent: () => void;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(allowance: Allowance, onSpent: () => void) {
    this.allowance = allowance;
    this.onSpent = onSpent;
  }

  async add<T>(send: () => Promise<T>, errand: Errand): Promise<T> {
    const finish = await this.turnFor(errand);
    try {
      return await send();
    } catch (error) {
      if (errand.signal?.aborted) throw new MarketDataError('cancelled');
      if (failureKindOf(error) === 'rateLimit') {
        this.allowance.noteRateLimit();
        this.onSpent();
      }
      throw error;
    } finally {
      finish();
      this.regulate();
    }
  }

  private turnFor(errand: Errand): Promise<() => void> {
    const { purpose = 'user', signal, dropWaiting, onWait, batch = { unsent: 1 } } = errand;
    return new Promise((resolve, reject) => {
      const signals = [signal, dropWaiting];
      if (signals.some((one) => one?.aborted)) return reject(new MarketDataError('cancelled'));

      // The library's own `signal` option needs throwIfAborted(), which phones lack.
      const cancel = () => request.refuse(new MarketDataError('cancelled'));
      const leave = () => {
        signals.forEach((one) => one?.removeEventListener('abort', cancel));
        return this.waiting.delete(request);
      };
      const request: Waiting = {
        automatic: isAutomatic(purpose),
        priority: -PURPOSES.indexOf(purpose),
        onWait,
        refuse: (reason) => leave() && reject(reason),
      };
      const takeTurn = () => {
        if (!leave()) return;
        // Not before its turn: a refusal stops a list, and with it the scans ahead that are partly sent.
        const refusal = this.allowance.refusal(request.automatic, batch.unsent);
        if (refusal) reject(refusal);
        else {
          batch.unsent -= 1;
          resolve(this.allowance.spend(request.automatic));
          onWait?.(0);
          this.onSpent();
        }
        this.regulate();
      };

      signals.forEach((one) => one?.addEventListener('abort', cancel));
      this.waiting.add(request);
      this.laneOf(request).pause();
      void this.laneOf(request).add(takeTurn, { priority: request.priority });
      this.regulate();
    });
  }

  private laneOf({ automatic }: Waiting): PQueue {
    return automatic ? this.lanes.automatic : this.lanes.own;
  }

  private regulate(): void {
    clearTimeout(this.timer);
    for (const request of this.waiting) {
      const refusal = this.allowance.refusal(request.automatic);
      if (refusal) request.refuse(refusal);
    }
    const lanes = Object.values(this.lanes);
    if (this.waiting.size === 0) return lanes.forEach((lane) => lane.clear());

    lanes.forEach((lane) => lane.pause());
    const [ownMs, automaticMs] = [this.allowance.waitMs(false), this.allowance.waitMs(true)];
    const waits = [...this.waiting]
      .sort((a, b) => b.priority - a.priority)
      .map((request) => ({ request, ms: request.automatic ? automaticMs : ownMs }));
    const next = waits.find(({ ms }) => ms === 0);
    if (next) return void this.laneOf(next.request).start();
    this.timer = setTimeout(() => this.regulate(), Math.min(LOOK_AGAIN_MS, ...waits.map(({ ms }) => ms)));
    waits.forEach(({ request, ms }) => request.onWait?.(ms));
  }
}
