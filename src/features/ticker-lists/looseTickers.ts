import { ExplainedError } from '@/utils/explainedError';
import { tidyTyping } from '@/utils/reading';

import { isJoinedClass, readSymbol } from './listedSymbol';
import type { RowTicker } from './rowTickers';
import { isTickerHeading, isVagueHeading } from './tickerColumns';

const SEPARATORS = /[\t;,،؛|]/;
const LEADING_LABEL = /^(?:my )?(?:tickers?|symbols?|(?:stocks|watchlist|holdings)(?=:))\b:?/i;
// A list's numbers and bullets, and a sentence's joining words.
const NOT_AN_ITEM = /^(?:\d{1,3}[.)]|[-*•·&]|and)$/;
const TAG = /(?<![\w$])\$([a-z]{1,6}(?:[.-][a-z]{1,2}\b)?)(?![a-z\d])/gi;
// Common words that are no company's ticker.
const PROSE = /(?:^|\s)(?:the|of|is|my|what|with|this|that|to|in|about|you|i)(?:\s|$)/;
// As in "ACME - Acme Inc" and "ACME 20 shares".
const LEADING_TICKER =
  /^([A-Z]{1,5}(?:[.-][A-Z]{1,2})?)(?:(?: -|:)? [A-Z](?:[a-z]|[a-z'&-]{2})| \d+(?: shares?\b|$))/;
const COMPANY_WORD =
  /\s(?:INC|CORP|CORPORATION|LTD|PLC|GROUP|HOLDINGS|COMPANY|CLASS [ABC]|& \w+)\.?(?:\s|$)/i;

const unquoted = (text: string) => text.replace(/^[\s"'“‘[]+|[\s"'”’\]]+$/g, '');
const wordsOf = (cell: string) =>
  cell
    .replace(/^([A-Z]+): /, '$1:')
    // One symbol, as a trading terminal writes it.
    .replace(/^(\S+) (?:([A-Z]{2}) Equity|(US))$/, '$1_$2$3')
    .split(/\s+/)
    .map(unquoted)
    .filter((word) => word !== '' && !NOT_AN_ITEM.test(word));
const isCapitalised = (word: string) => /^[A-ZÀ-Þ][a-zß-ÿ]/.test(word);
const isLongWord = (word: string) => /^[A-ZÀ-Þa-z][a-zß-ÿ]{5,}$/.test(word);
const isClassPair = (words: string[]) => words.length === 2 && /^[ABC]$/i.test(words[1]!);

/** Tabs inside its lines, a price, a number beside the ticker in every line, or lines of a ticker and a name. */
function isTable(lines: string[], rows: string[][]): boolean {
  if (lines.filter((line) => /\S\t+\S/.test(line)).length > 1) return true;
  const words = rows.map((cells) => cells.flatMap(wordsOf));
  const isMixed = (row: string[]) => row.some((word) => /^\d+$/.test(word)) && /[a-z]/i.test(row.join());
  const hasName = (cells: string[]) => cells.length > 1 && cells.some((cell) => COMPANY_WORD.test(cell));
  const isMostly = (count: number) => rows.length > 1 && count >= Math.max(2, rows.length - 1);
  return (
    words.flat().some((word) => /^[-+]?[$£€]?\d+\.\d+%?$|^\d+([-/])\d+\1\d+$/.test(word)) ||
    isMostly(words.filter(isMixed).length) ||
    rows.filter(hasName).length > 1 ||
    // Each line opens with the same kind of record.
    (rows.length > 2 && rows.every((cells) => cells.length > 1 && cells[0] === rows[0]![0]))
  );
}

function refuseUnclear(lines: string[], rows: string[][]): void {
  if (isTable(lines, rows))
    throw new ExplainedError(
      'This has several columns, and none is headed Ticker or Symbol. Add that heading, or paste only the tickers’ column.',
    );
  // In "HP Inc. (HPQ)" the ticker is inside them, and in "HPQ (NYSE)" outside.
  if (lines.some((line) => /\w\.? \(\w/.test(line)))
    throw new ExplainedError(
      'This has words in brackets, so the tickers cannot be told from the rest. Paste only the tickers.',
    );
  if (lines.some((line) => PROSE.test(line) && !line.endsWith(':')))
    throw new ExplainedError(
      'This reads as a sentence, so the tickers cannot be told from the words. Put $ before each, or paste only the tickers.',
    );
}

function itemOf(text: string): RowTicker {
  const { ticker, reason } = readSymbol(text.replace(/^\$(?=[a-z])|(?<!:\w+)\.$/gi, ''));
  return ticker === undefined ? { reason, text } : { ticker };
}

/** Null unless tags stand among words. A list with a tag on only some of its tickers is still a list. */
function taggedTickers(text: string, cells: string[]): RowTicker[] | null {
  const tags = [...text.matchAll(TAG)].map((match) => match[1]!);
  const untaggedIn = (cell: string) => wordsOf(cell.replace(TAG, ' ')).filter((word) => /[a-z]/i.test(word));
  const isSentence = (cell: string) =>
    untaggedIn(cell).some((word) => /[a-z]/.test(word) || wordsOf(cell).length > 1);
  if (tags.length === 0 || !cells.some(isSentence)) return null;
  const passedOver = cells.flatMap(untaggedIn).filter((word) => /^[A-Z]{2,5}$/.test(word));
  return [...tags.map(itemOf), ...passedOver.map((word) => ({ reason: 'untagged' as const, text: word }))];
}

/** “BRK B” is one stock. Between spaces alone B may be another, so there only a known class is joined. */
function symbolsOf(words: string[], isOnePerCell: boolean): string[] {
  if (isOnePerCell && isClassPair(words)) return [words.join(' ')];
  const joinsNext = (at: number) => words[at + 1]?.length === 1 && isJoinedClass(words[at]! + words[at + 1]);
  return words.flatMap((word, at) =>
    joinsNext(at) ? `${word} ${words[at + 1]}` : at > 0 && joinsNext(at - 1) ? [] : word,
  );
}

/** Tickers as people type them: between commas, semicolons, spaces or lines, or tagged in a sentence. */
export function looseTickers(typed: string): RowTicker[] {
  const all = typed
    .split(/[\r\n]+/)
    .map(tidyTyping)
    .filter(Boolean);
  const headingAt = all.slice(0, -1).findIndex((line) => isTickerHeading(line) || isVagueHeading(line));
  const written = all.slice(headingAt + 1).map((line) => line.replace(LEADING_LABEL, ''));
  const leads = written.flatMap((line) => LEADING_TICKER.exec(line)?.[1] ?? []);
  const lines = written.length > 1 && leads.length === written.length ? leads : written;
  // A watchlist file marks its sections with ###.
  const rows = lines.map((line) =>
    line
      .split(SEPARATORS)
      .map(unquoted)
      .filter((cell) => cell !== '' && !/^##|^# /.test(cell)),
  );
  const cells = rows.flat();
  const tagged = taggedTickers(lines.join('\n'), cells);
  if (tagged) return tagged;
  refuseUnclear(lines, rows);

  const words = cells.map(wordsOf);
  const hasCapitals = words.flat().some((word) => /^[A-Z]{2}/.test(word));
  // A keyboard capitalises only a line's first word, so "Acme Widgets" is a name and not two stocks.
  const isName = (inCell: string[]) =>
    COMPANY_WORD.test(inCell.join(' ')) ||
    inCell.at(-1)?.endsWith(':') ||
    inCell.some(isLongWord) ||
    inCell
      .slice(1)
      .some(
        (word) =>
          isCapitalised(word) || (hasCapitals && /^[a-z]{2,}$/.test(word) && isCapitalised(inCell[0]!)),
      );
  // Among names, "Ford" is one too, and not the ticker FORD.
  const isAmongNames =
    words.slice(1).some((inCell) => isName(inCell) && isCapitalised(inCell[0] ?? '')) ||
    (!hasCapitals && words.some(isName));
  const isOnePerCell =
    cells.length > 1 && words.every((inCell) => inCell.length <= 1 || isClassPair(inCell) || isName(inCell));

  return words.flatMap((inCell, at): RowTicker[] =>
    isName(inCell) || (isAmongNames && inCell.length === 1 && isCapitalised(inCell[0]!))
      ? [{ reason: 'name', text: cells[at]! }]
      : symbolsOf(inCell, isOnePerCell).map(itemOf),
  );
}
