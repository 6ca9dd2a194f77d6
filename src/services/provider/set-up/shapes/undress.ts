import { isDressed, marksOf } from '@/services/figure-finder/numberForms';
import { quoted } from './syntax';

/** The expression that gives the same plain number for a value written like `raw`. */
export function undressed(path: string, raw: unknown): string {
  if (!isDressed(raw)) return path;
  return marksOf(raw).reduce(
    (inner, [mark, plain]) => `replace(${inner}, ${quoted(mark)}, ${quoted(plain)})`,
    path,
  );
}
