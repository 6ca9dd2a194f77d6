// Each step is JMESPath that can follow any path, so that a path grows by joining text.

export const quoted = (text: string) => `'${text.replace(/[\\']/g, '\\$&')}'`;

export const literal = (value: unknown) =>
  typeof value === 'string' ? quoted(value) : `\`${JSON.stringify(value)}\``;

export const identifier = (key: string) =>
  /^[A-Za-z_]\w*$/.test(key) && !['let', 'in'].includes(key) ? key : JSON.stringify(key);

export const keyStep = (key: string) => `.${identifier(key)}`;

/** The pipe ends the filter's projection, so that a next step applies to the list and not to each row. */
export const filterStep = (condition: string) => `[?${condition}] | @`;

/** Null where the expression would fail, as sorting a table that a company lacks does. */
export const orNull = (expression: string) => `maybe(&${expression}, @)`;

/** Steps as an expression of their own. */
export const fromHere = (steps: string) => (steps.startsWith('.') ? steps.slice(1) : `@${steps}`);
