import type { Example } from '../types';
import { openList } from './lists';
import type { Place } from './place';
import { openRecord } from './records';
import { identifier, isRecord } from './syntax';

const MOST_PLACES = 6000;
const LONGEST_PATH = 700;

/** A reply's single values, shallowest first. Only a table's newest row is entered, and the count is bounded. */
export function survey(request: string, reply: unknown, { ticker }: Pick<Example, 'ticker'>): Place[] {
  const places: Place[] = [{ request, path: identifier(request), value: reply, trail: [] }];
  const leaves: Place[] = [];
  for (let at = 0; at < places.length; at += 1) {
    const place = places[at] as Place;
    const { value, path } = place;
    if (path.length > LONGEST_PATH) continue;
    if (typeof value !== 'object' || value === null) leaves.push(place);
    else if (places.length < MOST_PLACES)
      places.push(...(isRecord(value) ? openRecord(place, ticker) : openList(place)));
  }
  return leaves;
}
