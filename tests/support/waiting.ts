import { setTimeout as pause } from 'node:timers/promises';

import { clock } from './clock';

const GIVE_UP_MS = 60_000;

export async function until(isDone, between = () => undefined) {
  for (const start = Date.now(); !(await isDone()); await pause(20)) {
    if (Date.now() - start > GIVE_UP_MS) throw new Error(`Never came true: ${isDone}`);
    await between();
  }
}

/** Long enough for a request that was going to be sent to arrive. */
export const aMoment = () => pause(600);

/** Moves the clock on in steps until `work` is done, leaving time between them for requests to go out. */
export async function withTimePassing(work, stepMs) {
  let isDone = false;
  const result = work.finally(() => (isDone = true));
  result.catch(() => undefined);
  await until(
    () => isDone,
    () => aMoment().then(() => clock.pass(stepMs)),
  );
  return result;
}
