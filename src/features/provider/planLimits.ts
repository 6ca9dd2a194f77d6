import { scansADay, type Limits } from '@/services/provider/gateway/allowance';
import { countText } from '@/utils/numberText';
import { tidyTyping, type Reading, type Readings } from '@/utils/reading';

type EachLimit = Record<'perDay' | 'perMinute' | 'perSecond', number | undefined>;

export const LIMIT_LABELS: Record<'perDay' | 'perMinute' | 'perSecond', string> = {
  perDay: 'Requests a day',
  perMinute: 'Requests a minute',
  perSecond: 'Requests a second',
};

function readLimit(typed: string): Reading<number | undefined> {
  const text = tidyTyping(typed);
  if (text === '') return { value: undefined };
  // A count has no fraction, so any mark between groups of three only groups them.
  return /^[1-9]\d{0,8}$|^[1-9]\d{0,2}(?:[,.'’ ]\d{3}){1,2}$/.test(text)
    ? { value: Number(text.replace(/\D/g, '')) }
    : { problem: 'Enter a whole number above 0, or leave it empty.' };
}

export function typedLimits({ perDay, perMinute, perSecond }: Limits = {}): Record<
  'perDay' | 'perMinute' | 'perSecond',
  string
> {
  return { perDay: `${perDay ?? ''}`, perMinute: `${perMinute ?? ''}`, perSecond: `${perSecond ?? ''}` };
}

export function readLimits(typed: Record<'perDay' | 'perMinute' | 'perSecond', string>): Readings<EachLimit> {
  return {
    perDay: readLimit(typed.perDay),
    perMinute: readLimit(typed.perMinute),
    perSecond: readLimit(typed.perSecond),
  };
}

/** What a plan allows, when each scan sends that many requests. */
export function allowanceText({ perDay, perMinute }: Limits, requests: number): string {
  const each = `Each scan sends ${countText(requests, 'request')}`;
  const waits =
    perMinute && perMinute < requests ? ' Each scan will wait a minute or more for its turn.' : '';
  if (!perDay) return `${each}.${waits}`;
  const scans = scansADay({ perDay }, requests);
  return scans === 0
    ? `${each}, which is more than your plan allows in a day. Leave some figures out.`
    : `${each}, so your plan allows ${countText(scans, 'scan')} a day.${waits}`;
}
