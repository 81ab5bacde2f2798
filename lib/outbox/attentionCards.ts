import { partition } from 'es-toolkit';

import type { AttentionGroup, AttentionItem } from './listAttentionGroups';

export type CardAction =
  | 'use_mine'
  | 'keep_theirs'
  | 'retry'
  | 'review_submit'
  | 'dismiss'
  | 'copy'
  | 'retry_photo'
  | 'remove_photo';

/** Items that the user resolves with one decision. */
export interface AttentionCard extends AttentionGroup {
  actions: CardAction[];
}

/** Conflicts and failed photos are decided one by one. Any other group is one card. */
export function splitIntoCards(group: AttentionGroup): AttentionCard[] {
  const { rejection, items, checklist } = group;

  if (rejection === null) {
    return items.map((item) => createCard(group, [item], ['retry_photo', 'remove_photo']));
  }

  const isEditable = checklist.lock === null;
  const [submits, edits] = partition(items, (item) => item.kind === 'submit');
  if (rejection.code === 'newer_answer' || edits.length === 0) {
    const conflictActions: CardAction[] = isEditable
      ? ['use_mine', 'keep_theirs']
      : ['keep_theirs'];
    return [
      ...edits.map((item) => createCard(group, [item], conflictActions)),
      ...submits.map((item) => createCard(group, [item], ['review_submit', 'dismiss'])),
    ];
  }

  const canCopy = isEditable && edits.some((item) => item.kind === 'answer_upsert');
  const actions: CardAction[] = canCopy ? ['retry', 'dismiss', 'copy'] : ['retry', 'dismiss'];
  return [createCard(group, [...submits, ...edits], actions)];
}

function createCard(
  group: AttentionGroup,
  items: AttentionItem[],
  actions: CardAction[],
): AttentionCard {
  return { ...group, key: `${group.key}/${items[0]?.itemId}`, items, actions };
}
