export const AT_A_TIME = 4;

/** Works through a list a few items at a time, in order. Each `retire` leaves one fewer at a time, down to none. */
export async function inTurns<T>(
  items: readonly T[],
  work: (item: T) => Promise<'retire' | void>,
): Promise<void> {
  const waiting = [...items];
  const takeTurns = async () => {
    for (let item = waiting.shift(); item !== undefined; item = waiting.shift())
      if ((await work(item)) === 'retire') return;
  };
  await Promise.all(Array.from({ length: AT_A_TIME }, takeTurns));
}
