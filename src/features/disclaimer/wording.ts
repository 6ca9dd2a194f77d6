/** Raise this with any change below: everyone is then asked to accept the notice again. */
export const NOTICE_VERSION = 1;

export const SHORT_NOTICE = 'Not financial advice. Ratings are a fixed formula, for education only.';

export const TOPIC_NOTICES = {
  upside: 'Upside rests on analysts’ forecast. It is not an expected return.',
  undervalued: 'Upside and Undervalued rest on analysts’ forecast. Upside is not an expected return.',
  halal:
    'The Halal screen is automated and based on AAOIFI guidelines. It is not a fatwa or a certification.',
  alerts:
    'Alerts can be late or missed. They are checked when you open the app; background checks are best effort.',
} as const;

/** Written into exports, whose readers cannot open the full notice. */
export const FILE_NOTICE = [
  SHORT_NOTICE,
  'You can lose money.',
  TOPIC_NOTICES.undervalued,
  TOPIC_NOTICES.halal,
].join(' ');

export const FULL_NOTICE = {
  title: 'Not financial advice',
  summary:
    'This app scores stocks with a fixed formula so that you can learn about them; it cannot tell you what to buy or sell.',
  sections: [
    {
      heading: 'For education only',
      text: 'The app is educational and informational. It knows nothing of your goals or your situation. Ask a qualified adviser before you invest.',
    },
    {
      heading: 'You can lose money',
      text: 'Any stock can fall, whatever its rating. Past figures do not predict results.',
    },
    {
      heading: 'A rating is a formula',
      text: 'Six factors count equally. There is no human review, no sector adjustment, no back-test and no time horizon. “Buy” and “Sell” name score bands and are not instructions. The formula rates most large profitable companies Buy.',
    },
    {
      heading: 'Upside is a forecast',
      text: 'It is the distance from the price to analysts’ forecast, not an expected return.',
    },
    {
      heading: 'Data can be wrong',
      text: 'Figures come from your data provider and can be late, missing or wrong. A rating changes only when you scan again.',
    },
    { heading: 'The Halal screen is not a ruling', text: `${TOPIC_NOTICES.halal} Ask a scholar.` },
    {
      heading: 'Alerts are not certain',
      text: 'A price alert can be late or missed. Your device decides when checks run in the background.',
    },
    {
      heading: 'Your records stay here',
      text: 'They stay on this device, and the developer collects nothing. Your provider sees your key and the tickers you look up.',
    },
  ],
} as const;
