import type { Rating } from '@/features/rating/bands';

export const SORTS = { own: 'My order', upside: 'Upside', score: 'Score', name: 'A–Z' };

export type Sort = keyof typeof SORTS;

/** With no rating chosen, every rating shows. */
export type ListFilter = {
  ratings: Rating[];
  changedOnly: boolean;
  undervaluedOnly: boolean;
  halalOnly: boolean;
};

/** Without `seesHalal`, no Halal verdict has a say in what is listed: which rows it hid would give it away. */
export type ListView = ListFilter & { sort: Sort; seesHalal: boolean };

export const NO_FILTER: ListFilter = {
  ratings: [],
  changedOnly: false,
  undervaluedOnly: false,
  halalOnly: false,
};
export const PLAIN_VIEW: ListView = { ...NO_FILTER, sort: 'own', seesHalal: false };

export function isPlain({ sort, ratings, changedOnly, undervaluedOnly, halalOnly }: ListView): boolean {
  return sort === 'own' && ratings.length === 0 && !changedOnly && !undervaluedOnly && !halalOnly;
}

/** For the end of a list's subtitle. */
export function sortText({ sort }: ListView): string {
  return { own: '', upside: ', by upside', score: ', by score', name: ', A–Z' }[sort];
}
