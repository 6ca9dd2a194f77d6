import { wordSet, wordsOf } from './words';

/** A value's own name, its parent's, and all those around it, as meanings. `hints` can complete a name but not rule it out. */
export type Naming = { own: string[]; parent: string[]; around: string[]; hints: string[] };

// Under such a name, as in `{ raw, fmt }` or `{ ttm, annual }`, the meaning is in the parent's.
const WRAPPER_WORDS = wordSet('value v trailing year quarter fiscal last percent millions');
// In a path these name a service ("/prev", "/index.php", "/products"), and say nothing against its figures.
const IDLE_IN_PATH = wordSet('previous peer segment holder');
const SERVICE_NAME = /\/[\w-]*api(?=\/\w)/gi;

/** Reads the names in the reply to one request, whose path counts as their outermost name. */
export function namingFor(path: string): (trail: string[]) => Naming {
  const [route = '', query = ''] = path.replace(/\{\w+\}/g, '').split('?');
  const parts = route
    .replace(SERVICE_NAME, '')
    .split('/')
    .flatMap((part) => (/^v?\d/.test(part) ? [] : [wordsOf(part)]));
  const routeWords = parts.flat().filter((word) => !IDLE_IN_PATH.has(word));
  const lastPart =
    parts.filter((words) => words.some((word) => word !== 'value' && word !== 'count')).at(-1) ?? [];
  const hints = query
    .split('&')
    .flatMap((setting) => (/=(?:false|0|no|none|raw)$/i.test(setting) ? [] : wordsOf(setting)));
  const known = new Map<string, string[]>();

  return (trail) => {
    const levels = trail.map((name) => {
      if (!known.has(name)) known.set(name, wordsOf(name));
      return known.get(name) ?? [];
    });
    let own = levels.pop() ?? [];
    // "last" alone is a price.
    const isWrapper = () => own.join() !== 'last' && own.every((word) => WRAPPER_WORDS.has(word));
    while (levels.length > 0 && isWrapper())
      own = [...(levels.pop() ?? []), ...own.filter((word) => word !== 'v')];
    return {
      own: own.every((word) => word === 'value') ? lastPart : own,
      parent: levels.at(-1) ?? [],
      around: [...levels.flat(), ...routeWords],
      hints,
    };
  };
}
