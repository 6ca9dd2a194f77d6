import { MINUTE_MS } from '@/utils/time';

import type { RepliesByPath } from './ProviderHost';

const MOST_KEPT = 300;

type Arrival = { turn: number; at: number; replies: RepliesByPath };

/** The quotes that are on their way or have just come, so that jobs side by side ask for each once. */
export class RecentQuotes {
  private readonly now: () => Date;
  private readonly arrived = new Map<string, Arrival>();
  private readonly underWay = new Map<string, number>();
  private turn = 0;

  constructor(now: () => Date) {
    this.now = now;
  }

  /** Call the result when the quote is over, with its replies if it came. */
  noteAsked(ticker: string): (replies?: RepliesByPath) => void {
    this.underWay.set(ticker, (this.underWay.get(ticker) ?? 0) + 1);
    return (replies) => {
      const others = this.underWay.get(ticker)! - 1;
      if (others > 0) this.underWay.set(ticker, others);
      else this.underWay.delete(ticker);
      if (!replies) return;
      this.arrived.delete(ticker);
      this.arrived.set(ticker, { turn: (this.turn += 1), at: this.now().getTime(), replies });
      for (const [oldest, arrival] of this.arrived) {
        if (this.arrived.size <= MOST_KEPT && this.isRecent(arrival)) break;
        this.arrived.delete(oldest);
      }
    };
  }

  /** Looks for a quote that arrives from now on, or with `mayBeEarlier` one of the last minute too. */
  watch(ticker: string, mayBeEarlier: boolean): () => RepliesByPath | null {
    const since = mayBeEarlier ? 0 : this.turn;
    return () => {
      const arrival = this.arrived.get(ticker);
      if (arrival && arrival.turn > since && this.isRecent(arrival)) return arrival.replies;
      return this.underWay.has(ticker) ? null : new Map();
    };
  }

  private isRecent({ at }: Arrival): boolean {
    const age = this.now().getTime() - at;
    return age >= 0 && age < MINUTE_MS;
  }
}
