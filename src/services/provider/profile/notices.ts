import type { PROVIDER_FAILURES } from '../../market-data/failures';

type Kind = (typeof PROVIDER_FAILURES)[number];
type Reply = { status?: number; text?: string; body?: unknown };

const MOST_KEYS = 8;
const MOST_DEPTH = 4;
const LONGEST_NOTICE = 2000;
const LONGEST_PAGE = 20_000;
const ERROR_KEY = /^err(?:ors?|or[_ ]?(?:message|code|description)|msg)$/i;
const NOTICE_KEY = /^(?:message|msg|note|notice|warning|information|info|detail|reason)$/i;
const ENVELOPE_KEY = /^(?:s|code|status(?:_?code)?|success|request_?id|timestamp|path|meta|symbol)$/i;
const ECHOED_KEY = /^(?:path|symbol)$/i;

const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})`);
const NEAR = '[^.]{0,60}?\\b';
const KEY = '(?:api ?key|key|token|credentials?)\\b';
const PLAN = '(?:plans?|tiers?|subscri\\w+|premium|paid|package|pricing)\\b';
const ALLOWANCE = '(?:limits?|allowance|allocation|credits?|requests|calls)\\b';

const SPENT = anyOf(
  'rate ?limit|too many|quota|throttl|slow down|call frequency|limit reach|run (?:out|over)',
  `(?:exceeded|reached|exhausted|used(?: up| all)?|hit|spent|insufficient|no more|not enough|out of|over)\\b${NEAR}${ALLOWANCE}`,
  `${ALLOWANCE}${NEAR}(?:exceeded|reached|exhausted|used up|spent|hit|depleted)\\b`,
  '(?:requests?|calls?|credits?) (?:per |a |an |each |every )?(?:second|minute|hour|day|month)\\b',
  `exceed(?:s|ing)?\\b${NEAR}(?:requests|calls)\\b`,
  '(?:hourly|daily|monthly|usage) (?:\\w+ ){0,2}limit',
);
const OUTSIDE_PLAN = anyOf(
  `(?:not|isn t|doesn t|only|exclusively|requires?|needs?|reserved|limited|restricted|unavailable)\\b${NEAR}${PLAN}`,
  '(?:premium|paid|exclusive|legacy|special) (?:endpoint|feature|query|data|parameter)',
  '(?:free|trial|demo|basic) (?:plan|tier|account|user)s? (?:is|are|can|cannot|do|does|only)\\b',
  `${KEY} (?:for|on) (?:this|your) ${PLAN}|not entitled`,
);
const PACE = anyOf('(?:per|a|every) (?:second|minute|hour|day|month)\\b', 'credits\\b', 'exceeded\\b');
const KEY_REFUSED = anyOf(
  `(?:invalid|incorrect|wrong|bad|missing|expired|unknown|revoked|no) (?:\\w+ ){0,2}${KEY}`,
  `${KEY}${NEAR}(?:invalid|incorrect|missing|expired|revoked|not (?:valid|found|recogni|specified))`,
);
const PLAN_NAMED = anyOf(PLAN, 'upgrad|entitle|have access|free (?:account|user)');
const KEY_NAMED = anyOf('api ?key|access key|token\\b|unauth');
const NOTHING_THERE = anyOf(
  `not found|no (?:\\w+ )?(?:data|results?|financials|fundamentals)\\b|invalid api call`,
  '(?:unknown|invalid|unsupported) (?:symbol|ticker)',
  `(?:symbol|ticker)\\b${NEAR}(?:invalid|unknown|not (?:exist|supported))`,
  `not (?:available|supported|applicable) for (?:\\w+ )?(?:etfs?|funds?)\\b`,
);
const ANY_FAULT = /error|invalid|fail|note|information|"success":false/i;

const isEmpty = (value: unknown) => !value || (typeof value === 'object' && Object.keys(value).length === 0);

/** A small reply that says it failed, or holds nothing but a notice. */
function isNotice(body: unknown): boolean {
  if (typeof body !== 'object' || body === null) return true;
  if (Array.isArray(body)) return body.length === 1 && typeof body[0] === 'string';
  const record = body as Record<string, unknown>;
  const keys = Object.keys(record);
  if (keys.length > MOST_KEYS) return false;
  if (record.success === false || /^error$/i.test(String(record.status))) return true;
  // A company's own description can stand under "info", and speak of plans and limits.
  const isRemark = (key: string) => NOTICE_KEY.test(key) && isNotice(record[key]);
  return keys.every(
    (key) => isEmpty(record[key]) || ERROR_KEY.test(key) || ENVELOPE_KEY.test(key) || isRemark(key),
  );
}

/** What a body says: its text, and the names of its flags. Other names, such as a count's, say nothing. */
function sentencesIn(value: unknown, depth = 0): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null || depth > MOST_DEPTH) return [];
  return Object.entries(value)
    .slice(0, MOST_KEYS * 2)
    .flatMap(([key, inner]) =>
      inner === true ? key : ECHOED_KEY.test(key) ? [] : sentencesIn(inner, depth + 1),
    );
}

/** Lower-case words and full stops. A whole web page is no notice: its menu may name plans and limits. */
function wordsOf(said: string): string {
  const words = said
    .slice(0, LONGEST_PAGE)
    .replace(/<[^<>]*>|https?:\/\/\S+|(?<=(?:[Ss]ymbol|[Tt]icker):? ['"]?)[A-Z.]+\b/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d.]+/g, ' ');
  return words.length > LONGEST_NOTICE ? '' : words;
}

/**
 * The failure that a reply's own words name, whatever its status. A limit's notice also names the plan and the key,
 * and a plan's notice the key, so the order matters.
 */
export function failureIn(reply: unknown): Kind | null {
  const { status = 200, text = '', body } = (reply ?? {}) as Reply;
  const isSuccess = status >= 200 && status < 300;
  if (isSuccess && !isNotice(body)) return null;
  const words = wordsOf(body == null ? text : sentencesIn(body).join('. '));

  if (SPENT.test(words)) return 'rateLimit';
  // "Slow down, or upgrade" must not pass for a lasting gap, which would change a rating.
  const isPassing = status === 429 || status >= 500;
  if (OUTSIDE_PLAN.test(words) && !(isPassing && PACE.test(words))) return 'notInPlan';
  if (isPassing) return null;
  if (PACE.test(words)) return 'rateLimit';
  if (KEY_REFUSED.test(words)) return 'badKey';
  if (PLAN_NAMED.test(words)) return 'notInPlan';
  if (status === 401 || status === 402 || status === 404) return null;
  if (KEY_NAMED.test(words)) return 'badKey';
  if (status !== 403 && NOTHING_THERE.test(words)) return 'notFound';
  const stated = Object.entries(body ?? {}).filter(
    ([key, value]) => !ECHOED_KEY.test(key) && (value === false || !isEmpty(value)),
  );
  return isSuccess && ANY_FAULT.test(JSON.stringify(Object.fromEntries(stated))) ? 'badReply' : null;
}
