import { transaction } from '@/services/database/database';
import { hideFromLog, logFailure } from '@/services/failureLog';
import { loadLateCode } from '@/services/lateCode/loadLateCode.web';
import { causeOf, explainFailure } from '@/utils/explainedError';

const failureOf = (promise) => promise.catch((error) => error);
const slip = async () => null.missing;

test.each([
  ['a database write', () => transaction(slip)],
  ['an explained step', () => explainFailure('Storage may be full.', slip)],
  ['late code', () => loadLateCode(slip)],
])('a slip in the code during %s is not blamed on storage or the connection', async (_where, work) =>
  expect(causeOf(await failureOf(work()))).toBe('Something unexpected went wrong. Try again.'),
);

test('a cause is kept, and logged in development only, without the key', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const cause = new Error('refused ?apikey=s3cret%2Bkey and s3cret+key');
  const error = await failureOf(explainFailure('It failed.', () => Promise.reject(cause)));
  hideFromLog('s3cret+key');
  logFailure(error);
  expect([error.cause, warn.mock.calls]).toEqual([cause, []]);

  jest.replaceProperty(process.env, 'NODE_ENV', 'development');
  logFailure(error);
  logFailure(await failureOf(explainFailure('It failed.', async () => JSON.parse('unknown-key'))));
  expect(warn.mock.calls[0][0]).toContain('Error: refused ?apikey=[key] and [key]');
  expect(warn.mock.calls.join()).not.toMatch(/s3cret|unknown-k/);
});
