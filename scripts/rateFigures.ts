// `rate --figures`: the app's own reader, with a line on standard error wherever the app would ask.
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import { FIGURES, costsOf } from '@/features/figures/figureNames';
import { ownAnswerFor } from '@/features/figures/ownAnswers';
import { rateEntry, stamped, type EnteredScan } from '@/features/figures/rateEntry';
import { readSheet, type Sheet } from '@/features/figures/reading/readSheet';
import { reviewSheet } from '@/features/figures/reading/reviewSheet';
import type { Answers, Review } from '@/features/figures/reading/types';
import { originText, SHEET_FIGURES } from '@/features/figures/sheetText';
import { tableText } from '@/services/tables/tableText';
import { ExplainedError } from '@/utils/explainedError';
import { momentOf } from '@/utils/reportedValues';
import { localDay } from '@/utils/time';

import { bytesOf } from './terminalFiles';

export type FigureOptions = { ticker?: string; currency?: string; 'as-of'?: string };

const MOST_LINES = 50;

function asOfDay(typed: string | undefined, now: Date): string {
  const today = localDay(now);
  if (typed === undefined) return today;
  if (!/^\d{4}-\d\d-\d\d$/.test(typed) || !momentOf(typed))
    throw new ExplainedError('--as-of: Give a day as YYYY-MM-DD.');
  if (typed > today) throw new ExplainedError('--as-of: That day is in the future.');
  return typed;
}

function answersFrom(options: FigureOptions, sheet: Sheet): Answers {
  const [ticker, currency] = (['ticker', 'currency'] as const).map((figure) => {
    const typed = options[figure];
    if (typed === undefined) return undefined;
    const { value, problem } = ownAnswerFor(figure, sheet)?.read(typed) ?? {
      problem: 'It is for a page or one row, and this table has several.',
    };
    if (problem !== undefined) throw new ExplainedError(`--${figure}: ${problem}`);
    return value;
  });
  // What the file itself says of its currency comes first.
  const stated = reviewSheet(sheet, {}).figures.currency.chosen?.answer;
  const isSign = sheet.columns.some(({ key, numbers }) => key === stated?.column && numbers.length > 0);
  if (currency && stated?.text && stated.text !== currency)
    throw new ExplainedError(`--currency: The file says that its prices are in ${stated.text}.`);
  return {
    ...(ticker && { ticker: { text: ticker } }),
    ...(currency && { currency: { column: isSign ? undefined : stated?.column, text: currency } }),
  };
}

function reviewLines({ figures }: Review): string[] {
  const lines = SHEET_FIGURES.flatMap((figure) => {
    const { chosen, choices, doubt } = figures[figure];
    const { name } = FIGURES[figure];
    if (chosen) return chosen.answer.column ? [`${name}: from ${originText(chosen)}.`] : [];
    const origin = choices[0]?.answer.column ? ` (“${choices[0].origin}”)` : '';
    return doubt ? [`${name}: left out as unsure${origin}. ${doubt}`] : [];
  });
  return [...lines, ...costsOf(SHEET_FIGURES.filter((figure) => !figures[figure].chosen))];
}

function firstOf(lines: string[]): string[] {
  const more = lines.length - MOST_LINES;
  return more > 0 ? [...lines.slice(0, MOST_LINES), `And ${more} more.`] : lines;
}

export async function rateFigures(file: string, options: FigureOptions, now: Date): Promise<EnteredScan[]> {
  const asOf = asOfDay(options['as-of'], now);
  const sheet = await readSheet(tableText(await bytesOf(file)), now);
  const review = reviewSheet(sheet, answersFrom(options, sheet));
  if (review.problem) {
    const { ticker, price } = review.figures;
    const option = ticker.chosen ? price.chosen && '--currency' : sheet.rowCount === 1 && '--ticker';
    throw new ExplainedError(review.problem + (option ? ` Give it with ${option}.` : ''));
  }
  const entry = { key: file, source: basename(file), stocks: review.stocks };
  const { scans, badRows, unreadCells } = await rateEntry(entry, asOf, now);
  for (const line of [...reviewLines(review), ...firstOf(badRows), ...firstOf(unreadCells)])
    console.error(line);
  if (scans.length === 0) throw new ExplainedError('No row could be rated.');
  return scans.map((scan) => stamped(scan, randomUUID(), scan.scannedAt));
}
