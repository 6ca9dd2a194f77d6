// Units that a table states apart from a column's own heading.
import { agreedAmong } from '@/services/figure-finder/units/columns';

import { isBlank, type Written } from './cells';
import { unitsIn, type Heading, type Units } from './headings';

type Named = Heading & { numbers: Written[]; cellOf(cells: string[]): string };

/** "Target price - Currency" is for "Target price", and a column of "millions" or "thousands" for every amount. */
export function unitsReader(column: Named, all: Named[], titlePower?: number): (cells: string[]) => Units {
  const subjectOf = ({ naming }: Named) =>
    naming.own.filter((word) => word !== 'currency' && word !== 'code');
  const ofCurrency = all
    .filter((other) => other !== column && other.naming.own.includes('currency'))
    .filter(
      (other) =>
        subjectOf(other).length > 0 && subjectOf(other).every((word) => column.naming.own.includes(word)),
    )
    .sort((a, b) => subjectOf(b).length - subjectOf(a).length)[0];
  const ofScale = all.find(({ naming, numbers }) => naming.own.at(-1) === 'unit' && numbers.length === 0);
  const scales = new Map<string, number | undefined>();
  return (cells) => {
    const scale = ofScale?.cellOf(cells) ?? '';
    if (!scales.has(scale)) scales.set(scale, unitsIn(scale).power);
    const code = ofCurrency?.cellOf(cells) ?? '';
    return {
      currencyMark: isBlank(code) ? column.currencyMark : code,
      power: column.power ?? scales.get(scale) ?? titlePower,
    };
  };
}

/** From a title such as "Amounts in USD millions", but not from "Companies above 2 billion". */
export function powerOfTitles(titles: string[]): number | undefined {
  const phrases = titles.flatMap(
    (title) => /(?:\bin |\()(?:\S{1,3} ?)?[a-z']+\b(?: of \w+)?/i.exec(title)?.[0] ?? [],
  );
  return agreedAmong(phrases.flatMap((phrase) => unitsIn(phrase).power ?? []));
}
