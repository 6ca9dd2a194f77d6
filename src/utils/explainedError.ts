/** A failure whose message is written for the user. No other error's text reaches a screen. */
export class ExplainedError extends Error {}

export function causeOf(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'Something unexpected went wrong. Try again.';
}

/** A slip in the code, which no advice about storage or the connection could explain. Platform errors have a code. */
export function isProgramFault(error: unknown): boolean {
  return [TypeError, ReferenceError, RangeError].some((kind) => error instanceof kind && !('code' in error));
}

/** Runs `work`, and gives whatever goes wrong outside the program the words in `message`. */
export async function explainFailure<T>(message: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    throw isProgramFault(cause) ? cause : new ExplainedError(message, { cause });
  }
}
