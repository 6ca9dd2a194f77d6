import { failureKindOf } from '../../market-data/failures';
import { fetchReply, type ProviderAddress } from './fetchReply';
import type { JobOptions } from './job';
import type { JobQueue } from './JobQueue';
import type { Plan } from './planRules';
import { distinctRequests, type PathRequest } from './requestCost';

/** `gap` is why an optional request gave nothing. */
export type Reply = { body: unknown; gap?: 'notFound' | 'notInPlan' };
export type RepliesByPath = Map<string, Reply>;

type Sending = Pick<JobOptions, 'purpose' | 'signal' | 'stop' | 'onWait'> & {
  keptForAlerts?: number;
  /** Replies that need not be asked for. Null while one that would serve is on its way. */
  atHand?: () => RepliesByPath | null;
  onSend?: (path: string) => void;
  onReply?: (replies: RepliesByPath) => void;
};

/** An address with its key, its plan and its queue. The key goes no further than this. */
export class ProviderHost {
  private readonly address: ProviderAddress;
  private readonly key: string;
  private readonly plan: Plan;
  private readonly queue: JobQueue;

  constructor(address: ProviderAddress, key: string, queue: JobQueue, scanCost = 0) {
    this.address = address;
    this.key = key;
    this.plan = { limits: address.limits ?? {}, scanCost };
    this.queue = queue;
  }

  /** Sends the requests as one job: all of them, or none. */
  async send(requests: PathRequest[], sending: Sending = {}): Promise<RepliesByPath> {
    const { purpose = 'user', atHand = () => new Map(), onSend, onReply } = sending;
    let replies: RepliesByPath = new Map();
    const queued = distinctRequests(requests).map((request) => ({
      ...request,
      send: async (signal: AbortSignal) => {
        onSend?.(request.path);
        replies.set(request.path, await this.replyTo(request, signal));
        onReply?.(replies);
      },
    }));
    const stillNeeded = () => {
      const known = atHand();
      replies = new Map(known);
      return known && queued.filter(({ path }) => !replies.has(path));
    };
    await this.queue.run({ ...sending, purpose, plan: this.plan, requests: stillNeeded });
    return replies;
  }

  /** One request as a job of its own. */
  async sendOne(request: PathRequest, sending?: Sending): Promise<unknown> {
    return (await this.send([request], sending)).get(request.path)?.body;
  }

  private async replyTo({ path, optional }: PathRequest, signal: AbortSignal): Promise<Reply> {
    try {
      return { body: await fetchReply(this.address, this.key, path, { signal, now: this.queue.count.now }) };
    } catch (error) {
      // Only lasting gaps are let through: a passing fault must never change a rating.
      const kind = failureKindOf(error);
      if (optional && (kind === 'notFound' || kind === 'notInPlan')) return { body: null, gap: kind };
      throw error;
    }
  }
}
