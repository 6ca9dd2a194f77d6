import { compile } from '@jmespath-community/jmespath';

type Node = {
  type?: string;
  name?: string;
  left?: Node;
  right?: Node;
  condition?: Node;
  child?: Node;
  children?: Node[];
};

const CHAINS = ['Subexpression', 'Pipe', 'IndexExpression'];

/** Those of `requests` whose replies an expression reads. A key further down with a request's name is not one. */
export function requestsReadBy(expression: string | undefined, requests: string[]): string[] {
  const names = new Set<string | undefined>();
  let readsAll = false;

  /** Whether the node gives the object of all replies, when it is applied to that object or to something else. */
  function givesReplies(node: Node | undefined, onReplies: boolean): boolean {
    if (typeof node !== 'object' || node === null || node.type === 'Literal') return false;
    const { type = '', left, right, condition, child, name } = node;
    if (type === 'Root') return true;
    if (type === 'Current' || type === 'Identity') return onReplies;
    if (CHAINS.includes(type)) return givesReplies(right, givesReplies(left, onReplies));
    if (type === 'Function' && name === 'maybe')
      return givesReplies(node.children?.[0]?.child, givesReplies(node.children?.[1], onReplies));
    if (type === 'Field' && onReplies) names.add(name);

    const onRows =
      type === 'ExpressionReference' ? [child] : /Projection$/.test(type) ? [right, condition] : [];
    for (const part of Object.values(node) as Node[])
      if (givesReplies(part, onReplies && !onRows.includes(part))) readsAll = true;
    return false;
  }

  if (expression !== undefined) givesReplies(compile(expression) as Node, true);
  return requests.filter((request) => readsAll || names.has(request));
}
