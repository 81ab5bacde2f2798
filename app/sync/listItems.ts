import type { ChangedAnswer } from '@/lib/checklists/submittedAnswers';
import { type AttentionCard, splitIntoCards } from '@/lib/outbox/attentionCards';
import type { AttentionGroup, AttentionItem } from '@/lib/outbox/listAttentionGroups';
import type { PendingChanges } from '@/lib/outbox/listPendingChanges';

/** A card with more entries starts collapsed, so that its actions stay in reach. */
const COLLAPSED_ENTRY_COUNT = 3;

export type CardEntry = AttentionItem | ({ kind: 'changed_answer' } & ChangedAnswer);
export type Upload = PendingChanges['uploads'][number] & { equipmentTag: string };

interface RowPosition {
  key: string;
  isFirst: boolean;
  isLast: boolean;
}

/** A card is one row per entry, so that a card with hundreds of entries is virtualized too. */
export interface CardRow extends RowPosition {
  type: 'card';
  card: AttentionCard;
  entry: CardEntry;
  hiddenEntryCount: number;
}

export type RowContent =
  | CardRow
  | ({ type: 'upload' } & Upload & RowPosition)
  | ({ type: 'pending'; changes: PendingChanges } & RowPosition);

export type ListItem = RowContent | { type: 'label'; key: string; label: string };

export function buildListItems(
  groups: AttentionGroup[],
  pendingChanges: PendingChanges[],
  expandedCardKeys: string[],
): ListItem[] {
  const cardRows = groups
    .flatMap(splitIntoCards)
    .flatMap((card) => buildCardRows(card, expandedCardKeys.includes(card.key)));

  return [
    ...buildSection(
      'Not accepted',
      cardRows.filter(({ card }) => card.rejection !== null),
    ),
    ...buildSection(
      'Failed uploads',
      cardRows.filter(({ card }) => card.rejection === null),
    ),
    ...buildSection('Photo uploads', buildUploadRows(pendingChanges, groups)),
    ...buildSection('Waiting to send', buildPendingRows(pendingChanges)),
  ];
}

function buildSection(label: string, rows: RowContent[]): ListItem[] {
  return rows.length === 0 ? [] : [{ type: 'label', key: label, label }, ...rows];
}

function buildCardRows(card: AttentionCard, isExpanded: boolean): CardRow[] {
  const entries = card.items.flatMap(listEntries);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return visibleEntries.map((entry, index) => ({
    type: 'card',
    card,
    entry,
    hiddenEntryCount: entries.length - visibleEntries.length,
    ...getRowPosition(`${card.key}/${index}`, index, visibleEntries.length),
  }));
}

function listEntries(item: AttentionItem): CardEntry[] {
  if (item.kind !== 'submit') return [item];
  return [
    item,
    ...item.changedAnswers.map((change): CardEntry => ({ kind: 'changed_answer', ...change })),
  ];
}

/** Leaves out the failed photos, which have a card. */
function buildUploadRows(pendingChanges: PendingChanges[], groups: AttentionGroup[]): RowContent[] {
  const failedPhotoIds = new Set(
    groups
      .flatMap((group) => group.items)
      .flatMap((item) => ('photo' in item ? item.photo.id : [])),
  );
  const uploads = pendingChanges
    .flatMap(({ equipmentTag, uploads }) => uploads.map((upload) => ({ ...upload, equipmentTag })))
    .filter(({ photo }) => !failedPhotoIds.has(photo.id));
  return uploads.map((upload, index) => ({
    type: 'upload',
    ...upload,
    ...getRowPosition(`upload/${upload.photo.id}`, index, uploads.length),
  }));
}

/** Leaves out the checklists whose only changes are uploads. */
function buildPendingRows(pendingChanges: PendingChanges[]): RowContent[] {
  const listedChanges = pendingChanges.filter(
    ({ answerCount, photoCount, uploads, hasSubmit }) =>
      answerCount > 0 || hasSubmit || photoCount > uploads.length,
  );
  return listedChanges.map((changes, index) => ({
    type: 'pending',
    changes,
    ...getRowPosition(`pending/${changes.checklistId}`, index, listedChanges.length),
  }));
}

function getRowPosition(key: string, index: number, rowCount: number): RowPosition {
  return { key, isFirst: index === 0, isLast: index === rowCount - 1 };
}
