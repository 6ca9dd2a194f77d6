import { logFailure } from '@/services/failureLog';
import { failureKindOf, MarketDataError, type FailureKind } from '@/services/market-data/failures';
import type { JobOptions } from '@/services/provider/gateway/job';
import { gatewayLifetime } from '@/services/provider/gateway/lifetime';
import { isSampleTicker } from '@/utils/ticker';

export const AT_A_TIME = 4;

export type Turn = Pick<JobOptions, 'stop' | 'onWait'>;

/** `own` is the ticker's. `unanswered` may be its own or the provider's. At `halt` the next would fail too. */
export type FailureReach = 'own' | 'unanswered' | 'halt';

export type Work = {
  /** Gives false when it had nothing to ask. */
  ask: (ticker: string, turn: Turn) => Promise<boolean>;
  /** Asked before a ticker's turn, and again while the plan's limits hold it back. */
  isWanted?: (ticker: string) => Promise<boolean>;
  onFailure?: (ticker: string, error: unknown, reach: FailureReach) => Promise<void>;
  onWait?: (ms: number) => void;
  stop?: AbortSignal;
  atATime?: number;
};

/** What ended the work early, if anything did, and the tickers that it never asked for. */
export type WorkEnd = { error?: unknown; missed: string[] };

const OWN_FAILURES: (FailureKind | null)[] = ['notFound', 'notInPlan', 'badReply', 'badTicker'];

function reachOf(error: unknown): FailureReach {
  if (failureKindOf(error) === 'unreachable') return 'unanswered';
  return OWN_FAILURES.includes(failureKindOf(error)) ? 'own' : 'halt';
}

/**
 * The one loop over a list of tickers. Each that goes unanswered leaves one fewer at a time until the
 * provider answers again, so a few bad tickers are passed over, and an outage costs `AT_A_TIME` turns.
 */
export async function workThrough(tickers: string[], work: Work): Promise<WorkEnd> {
  const { ask, isWanted = async () => true, onFailure, onWait, stop, atATime = AT_A_TIME } = work;
  // Samples need no provider, so none of its faults may keep them waiting.
  const waiting = [...tickers.filter(isSampleTicker), ...tickers.filter((one) => !isSampleTicker(one))];
  const turns = new Map<AbortController, Promise<void>>();
  const end: WorkEnd = { missed: [] };
  let unanswered = 0;

  const stopTurns = () => turns.forEach((_done, turn) => turn.abort());
  const halt = (error: unknown) => {
    logFailure(error);
    end.error ??= error;
    stopTurns();
  };

  async function takeTurn(ticker: string, turn: AbortController): Promise<void> {
    const wait = (ms: number) => {
      onWait?.(ms);
      if (ms > 0) isWanted(ticker).then((wanted) => wanted || turn.abort(), halt);
    };
    if (!(await isWanted(ticker))) return;
    if (turn.signal.aborted) return void end.missed.push(ticker);
    try {
      if (await ask(ticker, { stop: turn.signal, onWait: wait })) unanswered = 0;
    } catch (error) {
      if (turn.signal.aborted && failureKindOf(error) === 'cancelled') return void end.missed.push(ticker);
      const reach = reachOf(error);
      if (reach !== 'halt') unanswered = reach === 'own' ? 0 : unanswered + 1;
      if (reach === 'halt' || unanswered >= AT_A_TIME) halt(error);
      await onFailure?.(ticker, error, reach);
    }
  }

  // Between two turns no job is there to be cancelled, and the work must not go on with the next gateway.
  const lifetime = await gatewayLifetime();
  const cancel = () => halt(new MarketDataError('cancelled'));
  lifetime.addEventListener('abort', cancel);
  stop?.addEventListener('abort', stopTurns);
  const hasRoom = () =>
    !end.error && !stop?.aborted && turns.size < Math.min(atATime, AT_A_TIME - unanswered);
  while (turns.size > 0 || (waiting.length > 0 && hasRoom())) {
    const ticker = hasRoom() ? waiting.shift() : undefined;
    if (ticker === undefined) await Promise.race(turns.values());
    else {
      const turn = new AbortController();
      const done = takeTurn(ticker, turn).catch(halt);
      turns.set(
        turn,
        done.then(() => void turns.delete(turn)),
      );
    }
  }
  lifetime.removeEventListener('abort', cancel);
  stop?.removeEventListener('abort', stopTurns);
  return { ...end, missed: [...end.missed, ...waiting] };
}
