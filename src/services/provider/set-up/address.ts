import type { Pair } from './splitExamples';

/** A request after its host, in the parts that the set-up rewrites. Each part stays URL-encoded. */
export type Address = { segments: string[]; params: Pair[] };

const readable = (part: string) => part.replace(/%(?:7B|7D|2C|3A)/gi, decodeURIComponent);

export function addressOf({ pathname, search }: URL): Address {
  const params = readable(search.slice(1))
    .split('&')
    .filter(Boolean)
    .map((param): Pair => {
      const [name = '', ...value] = param.split('=');
      // Only JSON can be read.
      return [name, value.join('=').replace(/^(?:csv|xml)$/i, 'json')];
    });
  return { segments: readable(pathname).replace(/^\/+/, '').split('/'), params };
}

export function pathOf({ segments, params }: Address): string {
  const query = params.map(([name, value]) => (value === '' ? name : `${name}=${value}`)).join('&');
  return `/${segments.join('/')}${query && `?${query}`}`;
}

/** A name in lower case with no marks, so that `api_key`, `apiKey` and `API-KEY` are one. */
export function bareName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** The name inside a blank that a reference leaves to be filled: `{ticker}`, `:ticker` or `$TICKER`. */
export function blankName(part: string): string | null {
  return /^(?:\{[\w-]+\}|[:$][A-Za-z]\w*)$/.test(part) ? bareName(part) : null;
}

/** The words that say what an address is for: its path, and a parameter that picks the kind of data. */
export function topicsOf({ segments, params }: Address): string[] {
  const kinds = params.filter(([name]) => /^(?:function|modules?|statement|filter|endpoint)$/i.test(name));
  return [...segments, ...kinds.map(([, value]) => value)];
}
