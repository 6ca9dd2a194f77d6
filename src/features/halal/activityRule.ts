/** The line-of-business rule in plain words. Apart from `activity.ts`, so that stating it loads no vocabulary. */
export const ACTIVITY_RULE =
  'The line of business passes only when the industry label is recognised as a permitted one; a label that is missing, too broad, unrecognised or not in English gives Unknown. ' +
  'Conventional banking and insurance, alcohol, tobacco, gambling, pork, adult entertainment and weapons fail, and a label or company name that may hide one of them gives Doubtful.';
