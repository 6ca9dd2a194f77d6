import { FACTOR_KEYS, type FactorKey, type Rating } from '@/features/rating/bands';
import { FACTORS } from '@/features/rating/factors';

export type Sort = 'own' | 'score' | 'name' | FactorKey;

export const SORTS = {
  own: 'My order',
  upside: FACTORS.upside.tag,
  score: 'Score',
  name: 'A–Z',
  ...Object.fromEntries(FACTOR_KEYS.map((factor) => [factor, FACTORS[factor].tag])),
} as Record<Sort, string>;

export const sortNamed = (name: unknown) => (Object.keys(SORTS) as Sort[]).find((sort) => sort === name);

export const factorOf = (sort: Sort) => FACTOR_KEYS.find((factor) => factor === sort);

/** With no rating chosen, every rating shows, and likewise for the search and the industry. */
export type ListFilter = {
  search: string;
  industry: string;
  ratings: Rating[];
  changedOnly: boolean;
  undervaluedOnly: boolean;
  halalOnly: boolean;
};

/** Without `seesHalal`, no Halal verdict has a say in what is listed: which rows it hid would give it away. */
export type ListView = ListFilter & { sort: Sort; seesHalal: boolean };

export const NO_FILTER: ListFilter = {
  search: '',
  industry: '',
  ratings: [],
  changedOnly: false,
  undervaluedOnly: false,
  halalOnly: false,
};

export function isFiltered({
  search,
  industry,
  ratings,
  changedOnly,
  undervaluedOnly,
  halalOnly,
}: ListFilter) {
  return Boolean(search.trim() || industry || ratings.length || changedOnly || undervaluedOnly || halalOnly);
}

export function isPlain(view: ListView): boolean {
  return view.sort === 'own' && !isFiltered(view);
}

/** For the end of a list's subtitle. */
export function sortText({ sort }: ListView): string {
  if (sort === 'own') return '';
  const name = SORTS[sort];
  return sort === 'name' ? `, ${name}` : `, by ${/[a-z]/.test(name) ? name.toLowerCase() : name}`;
}
