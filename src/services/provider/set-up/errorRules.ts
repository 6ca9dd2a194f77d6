import type { ProviderProfile } from '../profile/profileSchema';

type Rule = ProviderProfile['errors'][number];

const NOTICE_NAMES =
  'error errors error_message errormessage errmsg message msg note information info detail reason';
const ENVELOPE_NAMES = 's code status statuscode status_code success request_id timestamp path meta symbol';
const NO_FIGURES = `[${[...`${NOTICE_NAMES} ${ENVELOPE_NAMES}`.split(' '), 'error message'].map((name) => `'${name}'`).join(',')}]`;

// A small reply that says it failed, or holds nothing but a notice. Counting its keys first spares a long one.
const IS_NOTICE =
  "length(body) < `9` && (body.success == `false` || body.status == 'error' || " +
  `!(items(body)[?@[1] && !contains(${NO_FIGURES}, lower(@[0]))]))`;

function saying(kind: Rule['kind'], statuses: number[], phrases: string[]): Rule {
  const said = phrases.map((phrase) => `contains(@, '${phrase}')`).join(' || ');
  const notice = 'lower(to_string(items(body)[?@[1]]))';
  return { kind, when: `contains(\`[${statuses}]\`, status) && ${IS_NOTICE} && (${notice} | ${said})` };
}

/**
 * For providers that send an error with status 200, or a refused key with 400 or 403. A drafted profile keeps these,
 * or a scan would read such a reply as missing figures. A limit's notice also names the key and the plan, so it is first.
 */
export const NAMED_ERRORS: Rule[] = [
  saying(
    'rateLimit',
    [200, 400, 403],
    [
      'rate limit',
      'rate_limit',
      'too many',
      'per second',
      'per minute',
      'per day',
      'limit reach',
      'exceeded',
      'quota',
      'credits',
    ],
  ),
  saying(
    'notInPlan',
    [200, 400, 403],
    ['premium', 'subscription', 'upgrade', 'your plan', 'current plan', 'have access'],
  ),
  saying('badKey', [200, 400, 403], ['api key', 'apikey', 'api_key', 'access key', 'token', 'unauth']),
  saying('notFound', [200, 400], ['not found', 'not_found', 'unknown symbol', 'invalid symbol', 'no data']),
];

export const OTHER_ERROR: Rule = saying(
  'badReply',
  [200],
  ['error', 'invalid', 'fail', 'note', 'information', '"success",false'],
);
