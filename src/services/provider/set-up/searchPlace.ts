import { bareName, topicsOf, type Address } from './address';

const SEARCH_TOPIC = /(?<!re)search|autocomplete|suggest/i;
const SEARCH_NAME = /^(?:search|keywords?)$/;
const TEXT_NAME = /^(?:q|query|term|text|input|name|symbol|ticker|searchtext|fragment)$/;

/** For an address that searches by name: it with `{query}` in place, and the text that it searched for. */
export function placeQuery(address: Address): { address: Address; text: string } | null {
  const { segments, params } = address;
  const isSearch = topicsOf(address).some((topic) => SEARCH_TOPIC.test(topic));
  const named = (pattern: RegExp) => params.find(([name]) => pattern.test(bareName(name)));
  const param = named(SEARCH_NAME) ?? (isSearch ? named(TEXT_NAME) : undefined);
  if (param) {
    const placed = params.map((one): typeof one => (one === param ? [one[0], '{query}'] : one));
    return { address: { segments, params: placed }, text: param[1] };
  }
  const [topic = '', text = ''] = segments.slice(-2);
  return SEARCH_TOPIC.test(topic) && text
    ? { address: { segments: [...segments.slice(0, -1), '{query}'], params }, text }
    : null;
}
