import { tokenize } from '@jmespath-community/jmespath';

const OPENERS = ['Lparen', 'Lbracket', 'Filter', 'Lbrace'];
const CLOSERS = ['Rparen', 'Rbracket', 'Rbrace'];
const OPERANDS = ['UnquotedIdentifier', 'QuotedIdentifier', 'Literal', 'Variable', 'Current', 'Root'];
const DIVISIONS = ['Divide', 'Div', 'Modulo'];
const SIGNS = ['Plus', 'Minus'];

/** A run of multiplications and divisions, and what it has held so far. */
type Product = { start?: number; divides?: boolean; holdsSign?: boolean };

/** Where the first run starts that the library would regroup, and the operator at which it would. */
function regroupedRun(expression: string): { start: number; end: number } | undefined {
  const outer: Product[] = [];
  let product: Product = {};
  let afterOperand = false;
  for (const token of tokenize(expression)) {
    const type: string = token.type;
    const isProduct: boolean = afterOperand && ['Star', 'Multiply', ...DIVISIONS].includes(type);
    const isSign = !afterOperand && SIGNS.includes(type);
    const isKeyword: boolean = afterOperand && type === 'UnquotedIdentifier';
    const isOperand: boolean = !isProduct && !isKeyword && [...OPERANDS, 'Star', 'Flatten'].includes(type);
    if (isSign && product.start !== undefined) product.holdsSign = true;
    product.start ??= token.start;
    if (isProduct && (product.holdsSign || (product.divides && type === 'Star')))
      return { start: product.start, end: token.start };

    if (isProduct) product.divides ||= DIVISIONS.includes(type);
    else if (OPENERS.includes(type)) {
      outer.push(product);
      product = {};
    } else if (CLOSERS.includes(type)) product = outer.pop() ?? {};
    else if (!isOperand && !isSign && type !== 'Dot' && type !== 'Not') product = {};
    afterOperand = isOperand || CLOSERS.includes(type);
  }
  return undefined;
}

/**
 * The expression with the brackets that make the library work from left to right. Without them it takes `a / b * c`
 * as `a / (b * c)`, and `a / -b / c` as `a / -(b / c)`.
 */
export function inReadingOrder(expression: string): string {
  let text = expression;
  for (let run = regroupedRun(text); run; run = regroupedRun(text)) {
    const inner = text.slice(run.start, run.end).trimEnd();
    text = `${text.slice(0, run.start)}(${inner})${text.slice(run.start + inner.length)}`;
  }
  return text;
}
