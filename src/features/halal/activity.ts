export type Activity =
  { finding: 'allowed' | 'unknown' } | { finding: 'excluded' | 'ambiguous'; business: string };

export type CompanyLabels = { companyName: string; sector: string; industry: string };

type Business = { business: string; words: RegExp };

const named = (business: string, words: string): Business => ({
  business,
  words: new RegExp(`\\b(?:${words})\\b`),
});

const FINANCE = 'interest-based finance';
const BANKING = 'conventional banking or insurance';

const EXCLUDED = [
  named(BANKING, 'banks?|banking|bankers?|(?:re)?insurance|(?:re)?insurers?|thrifts?|savings institutions?'),
  named(
    'alcohol',
    'alcohol|alcoholic|beers?|brew(?:ers?|ery|eries|ing)|distill(?:ers?|ery|eries)|liquors?|malt beverages|spirits|vintners?|wines?|winery|wineries',
  ),
  named('tobacco', 'tobacco|cigarettes?|cigars?'),
  named('gambling', 'gambling|casinos?|betting|bookmakers?|lottery|lotteries|wagering'),
  named('pork', 'pork|hogs?|pigs?|swine'),
  named('adult entertainment', 'adult (?:entertainment|content|films?|media)|pornography'),
  named('weapons', 'weapons?|ammunition|armaments?|arms|firearms?|missiles?|munitions?|ordnance'),
];

const FINANCIAL = named(
  FINANCE,
  'financ(?:e|ing|ials?)|fintech|asset managers?|asset management|blank checks|brokers?|brokerage|capital markets|credit|investments?|lending|loans?|mortgages?|savings|shell companies|takaful',
);

const AMBIGUOUS = [
  FINANCIAL,
  named('conventional insurance', 'health ?care plans|managed (?:health ?)?care|medical service plans'),
  named('weapons', 'aerospace|aeronautical|aircraft|defen[cs]e|military'),
  named(
    'pork, alcohol or tobacco',
    'agricultural products|farm products|livestock|poultry|meats?|sausages?|foods?|beverages?|grocers?|grocery|groceries|(?:super|hyper)markets?|(?:convenience|discount|variety) stores|staples (?:merchandise|distribution)|restaurants?|eating|drinking|pubs?',
  ),
  named(
    'gambling, alcohol or adult entertainment',
    'hotels?|motels?|hospitality|lodging|resorts?|cruises?|travel|tourism|leisure|amusements?|recreation|racing|entertainment|broadcasting|television|movies?|motion pictures?|gaming|games?',
  ),
];

// Phrases that use a listed word in order to deny it, or in an innocent sense.
const DENIED = /\((?:no|not|except|excluding)\b[^)]*\)/g;
const INNOCENT =
  /\b(?:non ?alcoholic(?: beverages?)?|beverages? non ?alcoholic|(?:blood|data|power) banks?)\b/g;

function wordsOf(label: string): string {
  return label
    .toLowerCase()
    .replace(DENIED, ' ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(INNOCENT, ' ');
}

const firstIn = (words: string, businesses: Business[]) =>
  businesses.find((entry) => entry.words.test(words))?.business;

/** Judges a company's line of business by whole words of its provider's labels. */
export function judgeActivity({ companyName, sector, industry }: CompanyLabels): Activity {
  // A label with no Latin word, such as a bare code, cannot be checked against these lists.
  if (!/[a-z]{2}/i.test(industry)) return { finding: 'unknown' };

  const words = wordsOf(industry);
  const excluded = firstIn(words, EXCLUDED);
  if (excluded === BANKING && /\b(?:islamic|takaful)\b/.test(wordsOf(`${companyName} ${industry}`))) {
    return { finding: 'ambiguous', business: FINANCE };
  }
  // "Food, Beverage & Tobacco" is a whole industry group, most of which sells no tobacco.
  if (excluded && !/\bfood beverages? (?:and )?tobacco\b/.test(words))
    return { finding: 'excluded', business: excluded };

  const business = firstIn(words, AMBIGUOUS) ?? firstIn(wordsOf(sector), [FINANCIAL, ...EXCLUDED]);
  return business ? { finding: 'ambiguous', business } : { finding: 'allowed' };
}

export function activityReason(activity: Activity): string[] {
  switch (activity.finding) {
    case 'excluded':
      return [`The industry is an excluded one: ${activity.business}.`];
    case 'ambiguous':
      return [
        `Companies of this kind can involve ${activity.business}, and the label alone cannot settle it.`,
      ];
    case 'unknown':
      return ['No readable industry was reported, so the line of business could not be checked.'];
    case 'allowed':
      return [];
  }
}
