import { holds } from '@/services/provider/profile/expressions';
import { NAMED_ERRORS, OTHER_ERROR } from '@/services/provider/set-up/errorRules';

function kindOf(status, sent) {
  const reply =
    typeof sent === 'string' ? { text: sent, body: null } : { text: JSON.stringify(sent), body: sent };
  return [...NAMED_ERRORS, OTHER_ERROR].find(({ when }) => holds(when, { status, ...reply }))?.kind ?? null;
}

const SHAPES = [
  (said) => said,
  (said) => `<html><body><h1>${said}</h1></body></html>`,
  (said) => ({ message: said }),
  (said) => ({ 'Error Message': said }),
  (said) => ({ success: false, error: { code: 104, info: said } }),
  (said) => ({ status: 'ERROR', request_id: 'a1', errors: [{ detail: said }] }),
  (said) => [said],
];

const kindsOf = (said, statuses) => [
  ...new Set(statuses.flatMap((status) => SHAPES.map((shape) => kindOf(status, shape(said))))),
];

test.each([
  'You went past your quota for this month',
  'Daily request limit exceeded for this API key.',
  'Limit reached. Upgrade your plan for more.',
  'The free tier has a rate limit of 25 requests a day. A premium plan is needed to lift it.',
  'You have run out of credits for this minute',
  'You have run over your hourly allocation',
  'You have used all 250 of your requests for today',
  'Insufficient credits',
  'The free plan is limited to 25 requests/day',
  'This exceeds the number of calls in your plan',
  'usage_limit_reached',
  'Too Many Requests',
])('“%s” is a spent limit, however it is sent', (said) => {
  expect(kindsOf(said, [200, 400, 401, 402, 403, 404, 422, 429, 503])).toEqual(['rateLimit']);
});

test.each([
  'Statements are not part of your plan.',
  'This is a premium endpoint. Subscribe to unlock it.',
  'Ratios come only with the Pro tier. Try upgrading your API key.',
  'Your API key is not valid for this tier',
  'Free accounts are limited to the largest companies.',
  'You are not entitled to this data',
  "The value of 'limit' needs to be 5 or less on your subscription",
])('“%s” is outside the plan, however it is sent', (said) => {
  expect(kindsOf(said, [200, 400, 401, 402, 403, 404, 422, 429, 500])).toEqual(['notInPlan']);
});

test.each([
  'Invalid API key. Get a free one at https://example.com/pricing',
  'The parameter apikey is invalid or missing.',
  'Wrong subscription key. Use the key of an active subscription.',
  'Your token has expired',
])('“%s” is a refused key', (said) => {
  expect(kindsOf(said, [200, 400, 401, 403])).toEqual(['badKey']);
});

test.each([
  'Symbol PLAN not found',
  'Unknown ticker',
  'No fundamentals data for this symbol',
  'Not available for ETFs',
])('“%s” is a stock with nothing there', (said) => {
  expect(kindsOf(said, [200, 400])).toEqual(['notFound']);
});

test('a passing fault that advertises a plan is left to its status', () => {
  expect(kindOf(429, 'Upgrade to a paid plan for more speed')).toBeNull();
  expect(kindOf(429, 'Only 5 a minute on the free plan')).toBeNull();
  expect(kindOf(503, 'Down for an upgrade')).toBeNull();
});

test('figures, counters and whole web pages are no notices', () => {
  expect(kindOf(200, { name: 'Quota Plan Corp', price: 4 })).toBeNull();
  expect(kindOf(200, { price: 4, message: 'Upgrade your plan for live prices' })).toBeNull();
  expect(kindOf(200, { info: { name: 'Quartz', about: 'Sells subscription plans' } })).toBeNull();
  expect(kindOf(404, { message: 'Gone', quota: { left: 90 } })).toBeNull();
  expect(kindOf(404, `<html>${'<li>Plans and rate limits</li>'.repeat(200)}</html>`)).toBeNull();
  for (const empty of [{}, [], { symbol: 'NOTE', reports: [] }, { error: null, results: [] }])
    expect(kindOf(200, empty)).toBeNull();
});

test('any other error sent with 200 is an unreadable reply, not missing figures', () => {
  expect(kindOf(200, { error: 'Something broke' })).toBe('badReply');
  expect(kindOf(200, { success: false })).toBe('badReply');
});
