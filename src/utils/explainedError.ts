/** A failure whose message is written for the user. No other error's text reaches a screen. */
export class ExplainedError extends Error {}

export function causeOf(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'Something unexpected went wrong. Try again.';
}

/** Runs `work`, and replaces whatever it throws with `message`. */
export async function explainFailure<T>(message: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch {
    throw new ExplainedError(message);
  }
}
