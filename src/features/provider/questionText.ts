import { nameInSentence } from '@/features/figures/figureNames';
import { figureText } from '@/features/figures/figureText';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';

export function questionText(field: FieldName, choices: FieldChoice[]): string {
  if (choices.every(({ value }) => value === null))
    return `The ${nameInSentence(field)} is empty for this company. Read it from here for others?`;
  const values = [...new Set(choices.map(({ value }) => figureText(field, value)))];
  if (values.length === 1 && choices.length > 1)
    return `Where should the ${nameInSentence(field)} come from?`;
  return values.length > 2 || values.length < choices.length
    ? `Which is the ${nameInSentence(field)}?`
    : `Is the ${nameInSentence(field)} ${values.join(' or ')}?`;
}
