import { distinctBy } from '@/services/figure-finder/compare';
import type { Table } from '@/services/figure-finder/place';
import { evaluate } from '../../profile/expressions';
import type { Replies } from './types';

const escaped = (text: string) => text.replace(/[^\w ]/g, '\\$&');

/**
 * Evaluates as a scan does, but with each long table cut to the months that an expression can reach. The value is
 * the same, and trying a field's choices does not sort a hundred thousand rows for each.
 */
export function abridgedReader(replies: Replies, tables: Table[]): (expression: string) => unknown {
  const long = distinctBy(
    [...new Set(tables)].filter(({ lately }) => lately),
    ({ rows }) => rows,
  );
  const data = { ...replies, ...Object.fromEntries(long.map(({ lately }, at) => [`#${at}`, lately])) };
  const patterns = long.map(
    ({ rows }) => new RegExp(`(^|[( ])${escaped(rows)} \\| (?=sort_by|map\\(&\\[)`, 'g'),
  );
  return (expression) =>
    evaluate(
      patterns.reduce((shorter, pattern, at) => shorter.replace(pattern, `$1"#${at}" | `), expression),
      data,
    );
}
