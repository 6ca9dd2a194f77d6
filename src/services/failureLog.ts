import { ExplainedError } from '@/utils/explainedError';

const secrets = new Set<string>();

export function hideFromLog(secret: string): void {
  if (secret !== '') secrets.add(secret).add(encodeURIComponent(secret));
}

function rootCauseOf(error: unknown): unknown {
  return error instanceof ExplainedError ? rootCauseOf(error.cause) : error;
}

function describe(cause: unknown): string {
  if (!(cause instanceof Error)) return String(cause);
  const trace = cause.stack?.replace(`${cause.name}: ${cause.message}`, '') ?? '';
  // A parser quotes the text that it stopped at, which may be part of a key.
  return `${cause.name}: ${cause.name === 'SyntaxError' ? 'unreadable text' : cause.message}${trace}`;
}

/** In development, prints what lies behind the message that the user was given. */
export function logFailure(error: unknown): void {
  const cause = rootCauseOf(error);
  if (process.env.NODE_ENV !== 'development' || cause === undefined) return;
  // eslint-disable-next-line no-console -- The one place that logs.
  console.warn([...secrets].reduce((text, secret) => text.replaceAll(secret, '[key]'), describe(cause)));
}
