import { RATING_BANDS } from '@/features/rating/bands';

import { sortNamed, type ListView, type Sort } from './listView';

/** Opens History with this industry and order, and no other filter. */
export function historyLink(params: { industry?: string; sort?: Sort }) {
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
export function viewOf(given: Record<string, unknown>): ListView {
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

export function viewFromLink(text: string): ListView {
  return viewOf(parsed(text));
}
