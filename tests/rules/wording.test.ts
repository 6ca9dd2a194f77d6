import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { alertMessage } from '@/features/alert-triggers/priceAlert';
import * as wording from '@/features/disclaimer/wording';
import { halalAboveText } from '@/features/halal/halalAbove';
import { BANDS } from '@/features/rating/bands';
import { METHOD_TEXT } from '@/features/rating/methodText';
import { stepsAnswers, stepsLine } from '@/features/rating/stepsText';
import { undervaluedPriceText, undervaluedText } from '@/features/rating/undervalued';
import { summaryOf } from '@/features/rating/whyText';

import { anyFigures } from '../support/arbitraries';
import { scanOf } from '../support/records';

// Add a line for each new version. Never edit an old one.
const FINGERPRINTS = { 1: '6daa4ae06b144eb1' };

const INSTRUCTS_OR_PROMISES =
  /\b(you should|you must|recommend\w*|will (rise|fall|grow)|guarantee\w*|buy now|sell now|NaN|undefined|null|Infinity)\b/i;

test('the wording cannot change without a new version', () => {
  const { NOTICE_VERSION, FULL_NOTICE, SHORT_NOTICE, TOPIC_NOTICES, FILE_NOTICE } = wording;
  const text = JSON.stringify([FULL_NOTICE, SHORT_NOTICE, TOPIC_NOTICES, FILE_NOTICE]);
  expect(createHash('sha256').update(text).digest('hex').slice(0, 16)).toBe(FINGERPRINTS[NOTICE_VERSION]);
});

test.each([
  'educational and informational',
  'qualified adviser',
  'lose money',
  'do not predict',
  'no human review',
  'no sector adjustment',
  'no back-test',
  'no time horizon',
  'not instructions',
  'most large profitable companies',
  'not an expected return',
  'late, missing or wrong',
  'only when you scan again',
  'based on AAOIFI guidelines',
  'not a fatwa',
  'Ask a scholar',
  'late or missed',
  'collects nothing',
  'sees your key',
])('the full notice says "%s"', (phrase) => {
  expect(JSON.stringify(wording.FULL_NOTICE)).toContain(phrase);
});

test('every band’s sentence, caution and step describes, and never instructs or promises', () => {
  const texts = fc.sample(anyFigures, 1500).flatMap((figures) => {
    const scan = scanOf('ACME', figures);
    const lines = [
      summaryOf(scan),
      undervaluedText(scan).reason,
      ...Object.values(undervaluedPriceText(scan) ?? {}),
      halalAboveText(scan) ?? '',
      ...stepsAnswers(scan).map(stepsLine),
    ];
    return [...scan.explanation, ...scan.cautions, ...scan.halal.reasons, ...lines];
  });
  const all = texts.join('\n');
  for (const band of Object.values(BANDS).flat())
    expect(all).toContain(band.reads === 'no profit' ? 'no yearly profit' : `, ${band.reads}.`);
  for (const caution of ['buy band', 'sell band', 'over twice', 'a quarter', 'over 100%', 'less evidence'])
    expect(all).toContain(caution);
  expect(
    [...texts, ...Object.values(METHOD_TEXT).flat()].filter((text) => INSTRUCTS_OR_PROMISES.test(text)),
  ).toEqual([]);
});

test.each(['ABOVE', 'BELOW'])(
  'a notification for %s has the ticker, price and target, and no rating',
  (direction) => {
    const text = Object.values(
      alertMessage({ ticker: 'KILN.DEMO', direction, target: '27.505', currency: 'USD' }, 27.51),
    ).join(' ');
    expect(text).toMatch(/KILN\.DEMO \(Sample data\).*\$27\.51.*\$27\.505/);
    expect(text).not.toMatch(INSTRUCTS_OR_PROMISES);
    expect(text).not.toMatch(/buy|sell|hold/i);
  },
);
