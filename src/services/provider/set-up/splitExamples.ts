import { parse } from 'shell-quote';

import { ExplainedError } from '@/utils/explainedError';
import { tidyTyping } from '@/utils/reading';

import { straightQuotes } from '../profile/straightQuotes';

export type Pair = [name: string, value: string];

/** One request as a reference shows it. */
export type PastedExample = { url: string; headers: Pair[] };

const WITH_SCHEME = /https?:\/\/[^\s"'`<>\\]+/gi;
const WITHOUT_SCHEME = /(?<=^|[\s"'`])(?:[a-z\d-]+\.)+[a-z]{2,}(?::\d+)?\/[^\s"'`<>\\]*/gi;
const BRACKETED_BLANK = /(?<=[=/])(?:<([\w -]+)>|\$?\{\{?([\w -]+)\}\}?|\[([\w -]+)\])/g;
const LINE_CONTINUATION = /[ \t][\\^`][ \t]*\n|\n(?=[ \t]*-{1,2}[A-Za-z])/g;
// Some references print each parameter on its own line, with spaces around its marks.
const SPREAD_PARAMETER = /\n[ \t]*([?&])[ \t]*([\w.-]+)[ \t]*=[ \t]*/g;
// As in a company's name or a time of day, when more of the query follows.
const SPACE_IN_ADDRESS = /(?<=[\w,]) (?=[\w:]+[?&][\w.-]+=)/g;
const HEADER = /^([\w-]+):[ \t]*(.+)$/;

function tidyPaste(pasted: string): string {
  return straightQuotes(tidyTyping(pasted))
    .replace(/\r\n?/g, '\n')
    .replaceAll('&amp;', '&')
    .replace(/\\([?&=])/g, '$1')
    .replace(SPREAD_PARAMETER, '$1$2=')
    .replace(BRACKETED_BLANK, (_, ...names) => `{${names.find(Boolean).trim().replaceAll(' ', '_')}}`)
    .replace(LINE_CONTINUATION, ' ');
}

function urlsIn(line: string): string[] {
  // A link in Markdown holds its address twice.
  const text = line.replace(/\[[^\]]*\]\((?=https?:)/gi, ' ').replace(SPACE_IN_ADDRESS, '%20');
  const urls = text.match(WITH_SCHEME) ?? text.match(WITHOUT_SCHEME)?.map((url) => `https://${url}`) ?? [];
  // A one-line box drops the breaks between pasted lines.
  return urls.flatMap((url) => url.split(/(?=https?:\/\/)/i)).map((url) => url.replace(/[.,;)]+$/, ''));
}

function headerOf(text: string): Pair[] {
  const [, name, value] = HEADER.exec(text.trim()) ?? [];
  return name && value ? [[name, value]] : [];
}

/** The values given to an option of a curl line. iOS types the two dashes before a long name as one. */
function curlOptions(line: string): (option: RegExp) => string[] {
  const words = parse(line.replace(/\$\{?(\w*)\}?/g, '{$1}'))
    .map((word) => (typeof word === 'string' ? word : ''))
    .flatMap((word) => /^(-[HX](?=[A-Z])|--[\w-]+(?==))=?(.+)$/.exec(word)?.slice(1) ?? word);
  return (option) =>
    words.flatMap((word, index) =>
      option.test(/^--?(.+)/.exec(word)?.[1] ?? '') ? (words[index + 1] ?? '') : [],
    );
}

function curlExample(line: string, url: string): PastedExample {
  const valuesOf = curlOptions(line);
  const data = valuesOf(/^(?:d|data(?:-\w+)?|json)$/);
  const isGet = valuesOf(/^(?:[sSLk]*G[sSLk]*|get)$/).length > 0;
  const method = valuesOf(/^(?:X|request)$/)[0] ?? (data.length > 0 && !isGet ? 'POST' : 'GET');
  if (method.toUpperCase() !== 'GET')
    throw new ExplainedError(
      'One example sends data to the provider. Use only GET requests, which fetch it.',
    );
  if (valuesOf(/^(?:u|user)$/).length > 0)
    throw new ExplainedError('One example signs in with a user name. Use one that sends a key.');
  const query = data.length > 0 ? (url.includes('?') ? '&' : '?') + data.join('&') : '';
  return { url: url + query, headers: valuesOf(/^(?:H|header)$/).flatMap(headerOf) };
}

/** The requests in pasted text: bare or quoted addresses, and curl lines. Headings between them are passed over. */
export function splitExamples(pasted: string): PastedExample[] {
  const examples: PastedExample[] = [];
  for (const line of tidyPaste(pasted).split(/\n|(?=\bcurl(?:\.exe)? )/)) {
    const urls = urlsIn(line);
    if (urls[0] && /^curl\b/.test(line)) examples.push(curlExample(line, urls[0]));
    else if (urls.length > 0) examples.push(...urls.map((url) => ({ url, headers: [] })));
    else if (/^\s*(?:GET\s+)?["']?\/\w/i.test(line))
      throw new ExplainedError('One line has no host. Paste the whole address, from https:// on.');
    else examples.at(-1)?.headers.push(...headerOf(line));
  }
  return examples;
}
