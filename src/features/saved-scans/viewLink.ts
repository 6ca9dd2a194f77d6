import { RATING_BANDS } from '@/features/rating/bands';

import { sortNamed, type ListView, type Sort } from './listView';

export type HistoryParams = { industry?: string; sort?: Sort; changed?: '1' };

/** Opens History with these choices, and no other filter. */
export function historyLink(params: HistoryParams) {
  return { pathname: '/history', params } as const;
}

export function viewAsLink(view: ListView): string {
  return JSON.stringify(view);
}

function parsed(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text));
  } catch {
    return {};
  }
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

/** Anyone can write a link, so whatever is not a known choice is passed over. */
export function viewFromLink(text: string): ListView {
  const given = parsed(text);
  const ratings: unknown[] = Array.isArray(given.ratings) ? given.ratings : [];
  return {
    search: textOf(given.search),
    industry: textOf(given.industry),
    ratings: RATING_BANDS.map(({ rating }) => rating).filter((rating) => ratings.includes(rating)),
    changedOnly: given.changedOnly === true,
    undervaluedOnly: given.undervaluedOnly === true,
    halalOnly: given.halalOnly === true,
    seesHalal: given.seesHalal === true,
    sort: sortNamed(given.sort) ?? 'own',
  };
}
