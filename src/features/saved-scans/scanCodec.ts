import { FACTOR_KEYS, RATINGS } from '@/features/rating/bands';
import { ADVANCED_FUNDAMENTALS, NUMBER_FUNDAMENTALS, TEXT_FUNDAMENTALS } from '@/services/market-data/types';
import { isFlag, isMoment, isNumber, isText, listOf, oneOf, orNull, shaped, type Check } from '@/utils/shape';

import type { Scan } from './scanRecord';

const RECORD_VERSION = 3;

/** Each sentence is kept under its factor's key. `preface` is the one that says the data is insufficient. */
type StoredScan = Omit<Scan, 'explanation'> & { version: typeof RECORD_VERSION; preface: string | null };

const each = <Key extends string, Value>(keys: readonly Key[], value: Value) =>
  Object.fromEntries(keys.map((key) => [key, value])) as Record<Key, Value>;

const figure = orNull(isNumber);
const isPositive: Check = (value) => isNumber(value) && (value as number) > 0;
const orAbsent =
  (check: Check): Check =>
  (value) =>
    value === undefined || check(value);
const subScore = oneOf([-2, -1, 0, 1, 2]);

const isStoredScan = shaped<StoredScan>({
  version: oneOf([RECORD_VERSION]),
  ...{ id: isText, ticker: isText, scannedAt: isMoment, source: isText, stale: isFlag },
  ...{ companyName: isText, sector: isText, industry: isText },
  ...{ price: isPositive, currency: isText, quotedAt: orNull(isMoment), analystTarget: orNull(isPositive) },
  ...{ revenueGrowthPct: figure, profitMarginPct: figure, peRatio: figure, roePct: figure },
  ...{ upsidePct: figure, momentum6mPct: figure },
  factorScores: shaped({ ...each(FACTOR_KEYS, orNull(subScore)), peRatio: subScore }),
  ...{ score: isNumber, rating: oneOf(Object.keys(RATINGS)), undervalued: isFlag },
  ...{ factorsReported: isNumber, factorsSetAside: listOf(oneOf(FACTOR_KEYS)), insufficientData: isFlag },
  ...{ preface: orNull(isText), sentences: shaped(each(FACTOR_KEYS, isText)), cautions: listOf(isText) },
  ...{ rulesVersion: isPositive, statementsAt: orNull(isMoment) },
  entered: orNull(
    shaped({
      ...{ price: isPositive, currency: isText, quotedAt: orNull(isMoment) },
      ...each(NUMBER_FUNDAMENTALS, orAbsent(figure)),
      ...each(TEXT_FUNDAMENTALS, orAbsent(orNull(isText))),
    }),
  ),
  advanced: shaped(each(ADVANCED_FUNDAMENTALS, figure)),
  halal: shaped<Scan['halal']>({
    status: oneOf(['COMPLIANT', 'NON_COMPLIANT', 'DOUBTFUL', 'UNKNOWN']),
    ...{ debtRatio: figure, cashInterestRatio: figure, impureIncomeRatio: figure },
    sectorExcluded: isFlag,
    sectorFinding: oneOf(['allowed', 'excluded', 'ambiguous', 'unknown']),
    reasons: listOf(isText),
  }),
});

/** Version 1 had no `version`, and a list of sentences in this order. */
function fromVersion1({ explanation, ...rest }: { explanation: string[]; insufficientData: boolean }) {
  const [preface, revenueGrowth, profitMargin, peRatio, roe, upside, momentum] = rest.insufficientData
    ? explanation
    : [null, ...explanation];
  const sentences = { revenueGrowth, profitMargin, peRatio, roe, upside, momentum };
  return fromVersion2({ ...rest, preface, sentences, factorsSetAside: [] }, 1);
}

/** Versions 1 and 2 were each written by the rules of the same number. */
function fromVersion2(record: object, rulesVersion = 2) {
  return { ...record, version: 3, rulesVersion, statementsAt: null, entered: null };
}

function parse(record: string): unknown {
  try {
    const found = JSON.parse(record);
    const current =
      found.version === 2 ? fromVersion2(found) : 'version' in found ? found : fromVersion1(found);
    // No verdict rests on these, so one that is absent is only missing.
    return { ...current, advanced: { ...each(ADVANCED_FUNDAMENTALS, null), ...current.advanced } };
  } catch {
    return null;
  }
}

export function encodeScan({ explanation, ...scan }: Scan): string {
  const preface = scan.insufficientData ? explanation[0]! : null;
  return JSON.stringify({ version: RECORD_VERSION, ...scan, preface } satisfies StoredScan);
}

/** A record of any released version, with the words and verdicts that it was given. Null when it is damaged. */
export function decodeScan(record: string): Scan | null {
  const stored = parse(record);
  if (!isStoredScan(stored)) return null;
  const { version, preface, ...scan } = stored;
  if (scan.insufficientData !== (preface !== null)) return null;
  const sentences = FACTOR_KEYS.map((factor) => scan.sentences[factor]);
  return { ...scan, explanation: preface === null ? sentences : [preface, ...sentences] };
}

/** A scan as exports and the terminal give it, where `explanation` holds the sentences. */
export function scanEntity({ sentences, ...entity }: Scan): Omit<Scan, 'sentences'> {
  return entity;
}
