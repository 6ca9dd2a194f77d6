import { leftToday, type Budget } from '@/services/provider/gateway/budget';
import { PERIODS, spanOf, type Limits, type Period } from '@/services/provider/gateway/limits';
import { PERIOD_WORDS } from '@/services/provider/gateway/spentPlan';
import { countText, numberText } from '@/utils/numberText';
import { tidyTyping, type Reading, type Readings } from '@/utils/reading';
import { momentText } from '@/utils/time';
import { capitalised } from '@/utils/words';

/** Every limit, each undefined where the plan has none. */
export type EachLimit = { [Name in keyof Required<Limits>]: Limits[Name] };

type TypedLimits = Record<keyof Limits, string>;

export const LIMIT_LABELS: TypedLimits = {
  perDay: 'Requests a day',
  perMinute: 'Requests a minute',
  perSecond: 'Requests a second',
  perHour: 'Requests an hour',
  perMonth: 'Requests a month',
  dayStartsAt: 'Its day starts at (UTC)',
};

function readLimit(typed: string): Reading<number | undefined> {
  const text = tidyTyping(typed);
  if (text === '') return { value: undefined };
  // A count has no fraction, so any mark between groups of three only groups them.
  return /^[1-9]\d{0,8}$|^[1-9]\d{0,2}(?:[,.'’ ]\d{3}){1,2}$/.test(text)
    ? { value: Number(text.replace(/\D/g, '')) }
    : { problem: 'Enter a whole number above 0, or leave it empty.' };
}

function readTimeOfDay(typed: string): Reading<string | undefined> {
  const text = tidyTyping(typed);
  if (text === '') return { value: undefined };
  const [, hour, minute = '00'] =
    /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?(?: ?(?:utc|gmt|z))?$/i.exec(text) ?? [];
  return hour
    ? { value: `${hour.padStart(2, '0')}:${minute}` }
    : { problem: 'Enter a time on the 24-hour clock, such as 05:00, or leave it empty.' };
}

export function typedLimits(limits: Limits = {}): TypedLimits {
  const names = Object.keys(LIMIT_LABELS) as (keyof Limits)[];
  return Object.fromEntries(names.map((name) => [name, `${limits[name] ?? ''}`])) as TypedLimits;
}

export function readLimits(typed: TypedLimits): Readings<EachLimit> {
  return {
    perDay: readLimit(typed.perDay),
    perMinute: readLimit(typed.perMinute),
    perSecond: readLimit(typed.perSecond),
    perHour: readLimit(typed.perHour),
    perMonth: readLimit(typed.perMonth),
    dayStartsAt: readTimeOfDay(typed.dayStartsAt),
  };
}

/** As a profile holds them: nothing at all where there is none. */
export function limitsToSave(limits: Limits): Limits | undefined {
  return Object.values(limits).some(Boolean) ? limits : undefined;
}

/** Why a plan allows no scan of that cost, or null. */
export function tooSmallText(limits: Limits, cost: number): string | null {
  const period = PERIODS.find((one) => cost > (limits[one] ?? Infinity));
  return period
    ? `Each scan takes ${countText(cost, 'request')}, which is more than your plan allows in ${PERIOD_WORDS[period].each}.`
    : null;
}

/** What a plan allows, when each scan costs that much. */
export function allowanceText(limits: Limits, cost: number, used?: Budget['used']): string {
  const tooSmall = tooSmallText(limits, cost);
  if (tooSmall) return tooSmall;
  const allowed = [...PERIODS].reverse().flatMap((period) => {
    const most = limits[period];
    return most ? `${countText(Math.floor(most / cost), 'scan')} ${PERIOD_WORDS[period].each}` : [];
  });
  const left = used ? leftToday({ limits, used }) : null;
  return [
    `Each scan takes ${countText(cost, 'request')}${allowed.length > 0 ? `, so your plan allows at most ${allowed.join(' and ')}` : ''}.`,
    allowed.length > 0 && 'Alerts, Portfolio prices and search can use up to half of it.',
    left !== null && `What is left today is enough for ${countText(Math.floor(left / cost), 'scan')}.`,
    cost > (limits.perMinute ?? Infinity) && 'Each scan will wait a minute or more for its turn.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Today's count, and the hour's and the month's where the plan limits them. */
export function usageLines({ limits, used }: Budget): { label: string; value: string }[] {
  const periods: Period[] = ['perDay', 'perHour', 'perMonth'];
  return periods
    .filter((period) => period === 'perDay' || limits[period])
    .map((period) => {
      const most = limits[period];
      const left = most ? `, ${numberText(Math.max(0, most - used[period]))} left` : '';
      return {
        label: capitalised(PERIOD_WORDS[period].present),
        value: `${numberText(used[period])} used${left}`,
      };
    });
}

export function newDayText({ limits, at }: Budget): string {
  const end = momentText(new Date(spanOf('perDay', at, limits).end).toISOString());
  return `${limits.perDay ? '' : 'No daily limit is saved. '}The day’s count starts again on ${end}.`;
}
