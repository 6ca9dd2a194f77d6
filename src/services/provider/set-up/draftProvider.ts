import { failureKindOf, MarketDataError } from '../../market-data/failures';
import type { ProviderAddress } from '../gateway/fetchReply';
import type { JobOptions } from '../gateway/job';
import type { Limits } from '../gateway/limits';
import type { ProviderHost } from '../gateway/ProviderHost';
import type { PathRequest } from '../gateway/requestCost';
import type { ProviderProfile } from '../profile/profileSchema';
import { filledPath } from '../profile/requestPath';
import { NAMED_ERRORS, OTHER_ERROR } from './errorRules';
import { findFields } from './findings/findFields';
import { findSearchRows } from './findings/findSearchRows';
import type { Findings, Replies } from './findings/types';
import type { Examples } from './readExamples';
import { isAboutOneRequest, requestFault } from './requestFault';

export type ProviderDraft = {
  examples: Examples;
  replies: Replies;
  findings: Findings;
  search: ProviderProfile['search'];
  /** Why an address gave nothing, or less than it should. */
  leftOut: string[];
  askedAt: Date;
};

/** What earlier attempts learned, so that another attempt spends no request twice. */
export type Attempts = Map<string, unknown>;

export type Sending = {
  now: Date;
  attempts: Attempts;
  host: ProviderHost;
  job?: JobOptions;
  onProgress?: (answered: number, total: number) => void;
};

export const noAttempts = (): Attempts => new Map();

/** No usual plan allows less, so a provider is asked at this pace until the user gives its own. */
export const SLOWEST_USUAL_PACE: Limits = { perSecond: 1 };

export function addressOfExamples(
  { origin, keyPlace }: Examples,
  limits = SLOWEST_USUAL_PACE,
): ProviderAddress {
  return { baseUrl: origin, key: keyPlace, errors: [...NAMED_ERRORS, OTHER_ERROR], limits };
}

/**
 * Sends the examples one at a time, so that a refused key or a limit costs one request. Each gives its reply, or the
 * failure that only leaves it out. Any other failure stops the run.
 */
async function sendAll(examples: Examples, requests: (PathRequest & { number: number })[], sending: Sending) {
  const { attempts, host, job, onProgress } = sending;
  const outcomes: unknown[] = [];
  for (const { number, path, cost } of requests) {
    onProgress?.(outcomes.length, requests.length);
    const id = JSON.stringify([examples.origin, examples.keyPlace, examples.key, path]);
    const keepOrStop = (error: unknown) => {
      const kind = failureKindOf(error);
      if (kind === null || kind === 'cancelled') throw error;
      const answered = outcomes.filter((outcome) => !(outcome instanceof MarketDataError)).length;
      // Some providers refuse a working key for data outside its plan.
      if (isAboutOneRequest(kind) || (kind === 'badKey' && answered > 0)) return error;
      const kept =
        answered > 0
          ? ` The ${answered === 1 ? 'reply' : 'replies'} so far will not be asked for again.`
          : '';
      throw new MarketDataError(kind, requestFault(`Address ${number}`, error) + kept);
    };
    if (!attempts.has(id)) attempts.set(id, await host.sendOne({ path, cost }, job).catch(keepOrStop));
    outcomes.push(attempts.get(id));
  }
  onProgress?.(outcomes.length, requests.length);
  return outcomes;
}

function searchFrom({ search }: Examples, outcome: unknown): Pick<ProviderDraft, 'search' | 'leftOut'> {
  if (!search) return { search, leftOut: [] };
  const place = `Address ${search.number}`;
  if (outcome instanceof MarketDataError)
    return { search: undefined, leftOut: [requestFault(place, outcome)] };
  const rows = findSearchRows(outcome);
  return rows
    ? { search: { path: search.path, rows }, leftOut: [] }
    : {
        search: undefined,
        leftOut: [`${place}: its reply holds no list of companies, so search is left out.`],
      };
}

/** Asks the provider for the examples, and looks for every figure in the replies. It saves nothing. */
export async function draftProvider(examples: Examples, sending: Sending): Promise<ProviderDraft> {
  const { ticker, classSeparator, requests, search } = examples;
  const { now } = sending;
  const toSend = [
    ...requests.map((request) => ({
      ...request,
      path: filledPath(request.path, ticker, classSeparator, now),
    })),
    ...(search ? [{ number: search.number, path: search.path.replace('{query}', () => search.text) }] : []),
  ];
  const outcomes = await sendAll(examples, toSend, sending);

  const replies: Replies = {};
  const faults: string[] = [];
  for (const [index, { number, name }] of requests.entries()) {
    const outcome = outcomes[index];
    if (outcome instanceof MarketDataError) faults.push(requestFault(`Address ${number}`, outcome));
    else replies[name] = outcome;
  }
  if (faults.length > 0 && faults.length === requests.length) {
    sending.attempts.clear();
    throw new MarketDataError('badReply', faults.join('\n'));
  }

  const paths = Object.fromEntries(requests.map(({ name, path }) => [name, path]));
  const notes: string[] = [];
  const findings = await findFields(replies, { ticker, now, paths }, (note) => notes.push(note));
  const found = searchFrom(examples, outcomes.at(-1));
  return {
    examples,
    askedAt: now,
    replies,
    findings,
    search: found.search,
    leftOut: [...examples.leftOut, ...faults, ...found.leftOut, ...notes],
  };
}
