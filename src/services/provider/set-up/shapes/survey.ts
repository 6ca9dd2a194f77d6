import type { Place } from '@/services/figure-finder/place';
import { isRecord } from '@/services/figure-finder/rows';
import { openList } from './lists';
import { openRecord } from './records';
import { identifier } from './syntax';

const MOST_PLACES = 6000;
const LONGEST_PATH = 700;

export const isSingleValue = ({ value }: Place) => typeof value !== 'object' || value === null;

/** Everything in a reply, shallowest first, up to a bound. Of a table, only the newest row is entered. */
export function* survey(request: string, reply: unknown, ticker: string): Generator<Place> {
  const places: Place[] = [{ request, path: identifier(request), value: reply, trail: [] }];
  for (const place of places) {
    const { value, path } = place;
    if (path.length > LONGEST_PATH) continue;
    yield place;
    if (isSingleValue(place) || places.length > MOST_PLACES) continue;
    places.push(...(isRecord(value) ? openRecord(place, ticker) : openList(place)));
  }
}
