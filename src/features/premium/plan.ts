import type { Entitlement } from '@/services/billing/types';
import { DAY_MS, HOUR_MS, momentText } from '@/utils/time';

const OFFLINE_GRACE_DAYS = 3;
// A small correction of the clock must not lock a paying user out.
const CLOCK_SLACK_MS = HOUR_MS;

export type Plan =
  | { state: 'free' | 'expired' | 'unverified'; isPremium: false }
  | { state: 'trial' | 'active'; isPremium: true; endsAt: string | null; holdsUntil: number };

export function planOf(entitlement: Entitlement | null, now: Date): Plan {
  if (!entitlement) return { state: 'free', isPremium: false };
  const { isPremium, trialEndsAt, expiresAt, lastVerifiedAt } = entitlement;
  if (!isPremium) return { state: trialEndsAt || expiresAt ? 'expired' : 'free', isPremium };

  // A paid period may have renewed unseen, so only an unbought trial ends by the clock.
  const trialEnd = trialEndsAt && !expiresAt ? Date.parse(trialEndsAt) : Infinity;
  if (now.getTime() >= trialEnd) return { state: 'expired', isPremium: false };

  const verifiedAt = Date.parse(lastVerifiedAt);
  const graceEnd = verifiedAt + OFFLINE_GRACE_DAYS * DAY_MS;
  const isVerified = now.getTime() <= graceEnd && now.getTime() >= verifiedAt - CLOCK_SLACK_MS;
  if (!isVerified) return { state: 'unverified', isPremium: false };

  return {
    state: trialEnd === Infinity ? 'active' : 'trial',
    isPremium,
    endsAt: expiresAt ?? trialEndsAt,
    holdsUntil: Math.min(trialEnd, graceEnd),
  };
}

export function planText(plan: Plan): string {
  const until = plan.isPremium && plan.endsAt ? ` until ${momentText(plan.endsAt)}` : '';
  return {
    free: 'Free plan',
    trial: `Premium trial${until}`,
    active: `Premium is active${until}`,
    expired: 'Premium has expired. Nothing you saved was deleted.',
    unverified: `Premium is locked: the store has not confirmed it in the last ${OFFLINE_GRACE_DAYS} days.`,
  }[plan.state];
}
