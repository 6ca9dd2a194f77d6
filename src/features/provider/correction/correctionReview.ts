import { FIGURE_GROUPS, FIGURE_ORDER, nameInSentence } from '@/features/figures/figureNames';
import { costsOf } from '@/services/provider/gateway/budget';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { requestsReadBy } from '@/services/provider/profile/requestsRead';
import { chosenFields, openFields, type Answers } from '@/services/provider/set-up/answers';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { countText } from '@/utils/numberText';
import { wordList } from '@/utils/words';

import { tooSmallText } from '../planLimits';
import { readFigures } from '../readFigures';
import { correctedProfile, newFindings } from './correctProfile';

function changesOf(before: ProviderProfile, after: ProviderProfile): string[] {
  const changed = FIGURE_ORDER.filter((field) => before.fields[field] !== after.fields[field]);
  const listed = (start: string, fields: FieldName[]) =>
    fields.length > 0 ? [`${start} the ${wordList(fields.map(nameInSentence))}.`] : [];
  const [costBefore, cost] = [costsOf(before).scan, costsOf(after).scan];
  return [
    ...listed(
      'Adds',
      changed.filter((field) => !before.fields[field]),
    ),
    ...listed(
      'Changes',
      changed.filter((field) => before.fields[field] && after.fields[field]),
    ),
    ...listed(
      'Leaves out',
      changed.filter((field) => !after.fields[field]),
    ),
    ...(cost === costBefore
      ? []
      : [`Each scan takes ${countText(cost, 'request')}, in place of ${costBefore}.`]),
  ];
}

/** Return on equity can need one statement's profit and another's equity, and only the pasted addresses were sent. */
function roeHint({ fields }: ProviderProfile, { examples }: ProviderDraft): string[] {
  return !fields.roePct && fields.equity && fields.profitMarginPct && examples.requests.length === 1
    ? [
        'There is still no return on equity. To work it out, paste the addresses of the income statement and the balance sheet together.',
      ]
    : [];
}

/** What to show of a draft of some addresses, and the profile that saving it would give. */
export function reviewCorrection(saved: ProviderProfile, draft: ProviderDraft, answers: Answers) {
  const findings = newFindings(saved, draft);
  const open = openFields(findings, answers);
  const chosen = chosenFields(findings, answers);
  const corrected = correctedProfile(saved, draft, answers);

  const names = Object.keys({ ...saved.requests, ...corrected.requests });
  const readBy = (field: FieldName) => requestsReadBy(corrected.fields[field], names);
  const isAtHand = (field: FieldName) => readBy(field).every((name) => name in draft.replies);
  const atHand = Object.entries(corrected.fields).filter(([field]) => isAtHand(field as FieldName));
  const { values } = readFigures(
    Object.fromEntries(atHand),
    draft.replies,
    draft.examples.ticker,
    draft.askedAt,
  );
  const isGiven = (field: FieldName) =>
    readBy(field).some((name) => name in draft.replies) ||
    draft.findings[field]?.choices.some(({ requests }) => requests.length > 0);
  // A figure that the profile lacks, or states outright, can be picked from this reply too.
  const groupsOf = (withOthers: boolean) => {
    const isShown = (field: FieldName) => isGiven(field) || (withOthers && isAtHand(field));
    const groups = Object.entries(FIGURE_GROUPS).map(
      ([title, fields]) => [title, fields.filter(isShown)] as const,
    );
    return Object.fromEntries(groups.filter(([, fields]) => fields.length > 0));
  };

  const choiceOf = (field: FieldName): FieldChoice | null | undefined => {
    const expression = saved.fields[field];
    if (chosen[field] || answers[field] === null || !expression || !isAtHand(field))
      return chosen[field] ?? answers[field];
    return { expression, value: values[field] ?? null, origin: 'As saved', requests: readBy(field) };
  };

  const changes = [...changesOf(saved, corrected), ...(draft.search ? ['Adds the search by name.'] : [])];
  const isAdding = draft.examples.requests.some(({ name }) => !(name in saved.requests));
  const tooSmall = tooSmallText(saved.limits ?? {}, costsOf(corrected).scan);
  return {
    findings,
    open,
    corrected,
    values,
    groupsOf,
    givesNone: !FIGURE_ORDER.some(isGiven),
    currency: isAtHand('currency') ? corrected.fields.currency : undefined,
    choiceOf,
    doubtOf: (field: FieldName) =>
      open.includes(field) ? 'To answer' : isAtHand(field) ? null : 'Kept as saved',
    changes: [
      ...(changes.length > 0 ? changes : ['Nothing so far.']),
      ...draft.leftOut,
      ...(isAdding ? roeHint(corrected, draft) : []),
    ],
    obstacle:
      changes.length === 0 ? 'Nothing has changed. Tap a figure to pick it from this reply.' : tooSmall,
  };
}
