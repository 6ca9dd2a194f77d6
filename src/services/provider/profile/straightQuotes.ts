/** Undoes the curly quotes that iOS and word processors put in place of typed ones. */
export function straightQuotes(text: string): string {
  return text.replace(/[“”„‟]/g, '"').replace(/[‘’‚‛]/g, "'");
}
