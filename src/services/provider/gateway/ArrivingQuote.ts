import type { Quote } from '../../market-data/types';
import type { JobOptions } from './job';
import type { RepliesByPath } from './ProviderHost';
import type { RecentQuotes } from './RecentQuotes';

/** The quote within one job. It is made known once, as soon as it is in, whatever becomes of the job's other requests. */
export class ArrivingQuote {
  private readonly ticker: string;
  private readonly recent: RecentQuotes;
  private readonly onQuote: JobOptions['onQuote'];
  private state: 'unasked' | 'asked' | 'over' = 'unasked';
  private settle?: (read: () => Quote, replies?: RepliesByPath) => void;

  constructor(ticker: string, recent: RecentQuotes, onQuote: JobOptions['onQuote']) {
    this.ticker = ticker;
    this.recent = recent;
    this.onQuote = onQuote;
  }

  noteAsked(): void {
    if (this.state !== 'unasked') return;
    this.state = 'asked';
    const noteOver = this.recent.noteAsked(this.ticker);
    const reading = new Promise<() => Quote>((resolve) => {
      this.settle = (read, replies) => {
        this.state = 'over';
        noteOver(replies);
        resolve(read);
      };
    });
    this.onQuote?.(reading.then((read) => read()));
  }

  arrive(replies: RepliesByPath, read: () => Quote): void {
    if (this.state === 'asked') this.settle?.(read, replies);
  }

  fail(error: unknown): void {
    if (this.state !== 'asked') return;
    this.settle?.(() => {
      throw error;
    });
  }
}
