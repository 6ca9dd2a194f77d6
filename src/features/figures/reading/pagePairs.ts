// Pairs a page's labels with their values: on one line, on alternate lines, or as a row of labels over a row of values.
import { hasTickerHeading } from '@/features/ticker-lists/tickerColumns';
import { kindOfConcept } from '@/services/figure-finder/meaning/concepts';
import { isKnownWord, wordsOf } from '@/services/figure-finder/meaning/words';

import { writtenIn } from './cells';
import type { GridColumn, Pause } from './grid';
import { conceptsOf } from './headings';
import type { Piece } from './pageLines';

export type Pair = GridColumn & { cell: string };

const LONGEST_LABEL = 80;
const LINES_UNDER_DATES = 25;
const SEVERAL = 'Several values stand beside this label.';
const OF_OTHERS = 'It stands after a title about other companies.';
const OTHERS_TITLE =
  /^(?:people also \w+|(?:top )?competitors|peers?(?: comparison)?|(?:similar|related) (?:stocks|companies|tickers)|compare to\b.*|you (?:may|might) (?:also )?\w.*|(?:industry|sector) (?:averages?|medians?))$/i;
const EITHER_SIDE = 'The page does not show whether a value stands after its label or before it.';

const isLabels = (line?: Piece[]) => line !== undefined && line.every(({ isValue }) => !isValue);
const isValues = (line?: Piece[]) => line !== undefined && line.every(({ isValue }) => isValue);
const isLoneLabel = (line?: Piece[]) => line?.length === 1 && isLabels(line);
const textOf = (line?: Piece[]) => line?.map(({ text }) => text).join(' ') ?? '';
const kindsOf = (label: string) => conceptsOf(label).map(kindOfConcept);

const namesText = (label: string) =>
  label.length <= LONGEST_LABEL &&
  (hasTickerHeading([label]) || kindsOf(label).some((kind) => kind === 'text' || kind === 'time'));

// A ticker such as C or CASH spells a figure's name too.
const namesFigure = (text: string) =>
  namesText(text) || (!/^[A-Z]+$/.test(text) && conceptsOf(text).length > 0);

const isShortLabel = (line?: Piece[]) => isLoneLabel(line) && wordsOf(textOf(line)).length <= 4;

/** A day's change beside a price is no second value. */
const isChange = ({ text }: Piece) => /^[-+(▲▼]|%\)?$/.test(text);

/** Whether the first of several values is today's, as under "Current" or "TTM" beside earlier dates. */
function leadsWithNow(lines: Piece[][], at: number): boolean {
  const before = lines.slice(Math.max(0, at - LINES_UNDER_DATES), at).map(textOf);
  const dated = before.filter((text) => /(?:19|20)\d\d\b.*(?:19|20)\d\d\b/.test(text));
  const isOwnFirst = before.some((text) => /\bcompany (?:industry|sector)\b/i.test(text));
  return isOwnFirst || /^\D*\b(?:current|ttm|ltm)\b/i.test(dated.at(-1) ?? '');
}

function pairOf(label: Piece, [value, ...more]: Piece[], lines: Piece[][], at: number): Pair {
  const isPriceAndChange =
    !writtenIn(value!.text)?.isPercent && more.every(isChange) && conceptsOf(label.text).includes('price');
  const isOne = more.length === 0 || isPriceAndChange || leadsWithNow(lines, at);
  return { heading: label.text, cell: value!.text, ...(!isOne && { doubt: SEVERAL }) };
}

function pairsWithin(lines: Piece[][], at: number): Pair[] {
  const line = lines[at]!;
  const pairs: Pair[] = [];
  for (let place = 0; place < line.length; place += 1) {
    const [label, ...rest] = line.slice(place);
    if (label!.isValue || !rest[0]) continue;
    const end = rest.findIndex(({ isValue }) => !isValue);
    const values = end < 0 ? rest : rest.slice(0, end);
    if (values.length > 0) pairs.push(pairOf(label!, values, lines, at));
    // A menu is a line of labels alone.
    else if ((line.length === 2 || !isLabels(line)) && namesText(label!.text) && !namesFigure(rest[0].text)) {
      pairs.push({ heading: label!.text, cell: rest[0].text });
      place += 1;
    }
  }
  return pairs;
}

/** With a third such line it is a table of other companies or other years. */
function isOverItsValues(lines: Piece[][], at: number): boolean {
  const [labels = [], values, third] = lines.slice(at, at + 3);
  const fitsUnder = (line?: Piece[]) => line?.length === labels.length && isValues(line);
  return labels.length > 1 && isLabels(labels) && fitsUnder(values) && !fitsUnder(third);
}

/** A percentage under a label that wants none, or an amount under one that wants a percentage. */
function isMisfit(label: Piece[] | undefined, value: Piece[] | undefined): boolean {
  const concepts = conceptsOf(textOf(label)).filter((name) => !/52$|^dividend$/.test(name));
  const kinds = concepts.map(kindOfConcept);
  if (kinds.length === 0 || kinds.includes('text') || kinds.includes('time')) return false;
  const written = writtenIn(value?.[0]?.text ?? '');
  return !value || (written !== null && written.isPercent !== kinds.includes('ratio'));
}

/** Labels and values on alternate lines, from the value at `start` on. Some pages put each value above its label. */
function alternatePairs(lines: Piece[][], start: number): { pairs: Pair[]; end: number } {
  const turns: { at: number; values: Piece[]; before?: Piece[]; after?: Piece[] }[] = [];
  let end = start;
  for (let at = start; isValues(lines[at]); at = end + 1) {
    for (end = at; isValues(lines[end]);) end += 1;
    const [before, after] = [lines[at - 1], lines[end]].map((line) => (isLoneLabel(line) ? line : undefined));
    turns.push({ at, values: lines.slice(at, end).flat(), before, after });
    if (!after) break;
  }
  const [first, last] = [turns[0]?.before, turns.at(-1)?.after];
  const misfits = (side: 'before' | 'after') =>
    turns.filter((turn) => isMisfit(turn[side], turn.values)).length;
  const lead = misfits('before') - misfits('after');
  const side = lead > 1 || (lead > 0 && misfits('after') === 0 && turns.length > 2) ? 'after' : 'before';
  const opensWithLabel = first !== undefined && wordsOf(textOf(first)).some(isKnownWord);
  const endsWithLabel = kindsOf(textOf(last)).some((kind) => kind !== 'text');
  const isUnclear = side === 'before' && lead >= 0 && endsWithLabel && !opensWithLabel;
  const pairs = turns.flatMap(({ at, values, [side]: label }) =>
    label ? [{ ...(isUnclear && { doubt: EITHER_SIDE }), ...pairOf(label[0]!, values, lines, at) }] : [],
  );
  return { pairs, end };
}

/** Every label that has a value, in the page's order. */
export async function pagePairs(lines: Piece[][], pause: Pause): Promise<Pair[]> {
  const pairs: Pair[] = [];
  let above = '';
  let isOfOthers = false;
  // The last line that was surely a value: only after one is it clear that a word's label comes first.
  let valueAt = -1;
  const add = (found: Pair[], lastLine: number) => {
    const labelled = found.filter(({ heading }) => heading.length <= LONGEST_LABEL);
    pairs.push(...labelled.map((pair) => ({ ...pair, above, ...(isOfOthers && { doubt: OF_OTHERS }) })));
    if (found.length > 0 && !found.at(-1)?.doubt) valueAt = lastLine;
  };

  for (let at = 0; at < lines.length; at += 1) {
    await pause();
    const [line = [], next] = lines.slice(at, at + 2);
    // A menu names these too, so only once the stock's own figures have begun.
    if (OTHERS_TITLE.test(textOf(line)) && pairs.some(({ heading }) => conceptsOf(heading).length > 0))
      isOfOthers = true;
    if (isOverItsValues(lines, at)) {
      at += 1;
      add(
        line.map(({ text }, place) => ({ heading: text, cell: next![place]!.text })),
        at,
      );
    } else if (isValues(line)) {
      const { pairs: found, end } = alternatePairs(lines, at);
      at = end - 1;
      add(found, at);
    } else if (!isLoneLabel(line)) {
      add(pairsWithin(lines, at), at);
    } else if (isLoneLabel(next) && namesText(textOf(line)) && !namesFigure(textOf(next))) {
      const doubt = valueAt === at - 1 ? undefined : EITHER_SIDE;
      const sides = [next, ...(doubt && isLoneLabel(lines[at - 1]) ? [lines[at - 1]] : [])];
      at += 1;
      add(
        sides.map((side) => ({ heading: textOf(line), cell: textOf(side), doubt })),
        at,
      );
    } else if (!isValues(next)) {
      const isInMenu = [1, 2, 3].every((back) => isShortLabel(lines[at - back]));
      // "Index" is a label with a word for its value, and no title over the index's figures.
      above = isShortLabel(line) && !isInMenu && !/^index$/i.test(textOf(line)) ? textOf(line) : '';
    }
  }
  return pairs;
}
