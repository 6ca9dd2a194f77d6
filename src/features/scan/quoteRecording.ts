import { recordQuote } from '@/features/prices/recordQuote';
import { logFailure } from '@/services/failureLog';
import type { JobOptions } from '@/services/provider/gateway/job';

const underWay = new Map<string, Promise<void>>();

/** Every scan and quote in the app is asked for with this, so each price is stored and meets the alerts as it arrives. */
export function recordingQuote(ticker: string, job: JobOptions): JobOptions {
  return {
    ...job,
    onQuote(reply) {
      const record = recordQuote(ticker, reply);
      underWay.set(ticker, record);
      void record.catch(logFailure).then(() => underWay.get(ticker) === record && underWay.delete(ticker));
    },
  };
}

/** Settles once the quote that is on its way for this ticker is stored. Undefined when there is none. */
export function quoteRecorded(ticker: string): Promise<void> | undefined {
  return underWay.get(ticker);
}
