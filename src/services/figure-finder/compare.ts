/** Orders by each key in turn: lower first, and false before true. */
export const byKeys =
  <Item>(keysOf: (item: Item) => (number | boolean)[]) =>
  (a: Item, b: Item) => {
    const [first, second] = [keysOf(a), keysOf(b)];
    return first.map((key, at) => Number(key) - Number(second[at])).find(Boolean) ?? 0;
  };

/** Of one sign, and at most `times` apart. A missing number is near nothing. */
export const isNear = (a: number | null | undefined, b: number | null | undefined, times: number) =>
  a != null && b != null && (a === b || (a / b <= times && a / b >= 1 / times));

/** The first item for each key. */
export function distinctBy<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] {
  const keys = items.map(keyOf);
  return items.filter((_, at) => keys.indexOf(keys[at]) === at);
}
