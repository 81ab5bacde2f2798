import type { AttentionCard, CardAction } from '@/lib/outbox/attentionCards';
import { copyToNewAnswers, dismissItems, retryItems } from '@/lib/outbox/resolveRejections';
import { removeFailedPhoto, retryFailedPhoto } from '@/lib/photos/editPhotos';

import { openSubmitDialog } from './answerActions';
import { recordPhotoDeletion } from './photoActions';
import { getAttribution } from './recordEdit';
import { listCards, readOutboxChanges } from '../changes';
import { type Change, includesChange } from '../EditLog';
import { selectItem, type StepOfKind } from '../steps';
import type { ConfirmDialog, SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

type CardHandler = (
  system: SimulatedSystem,
  device: SimulatedDevice,
  card: AttentionCard,
) => Promise<void>;

const CARD_HANDLERS: Record<CardAction, CardHandler> = {
  use_mine: copyAnswers,
  copy: copyAnswers,
  keep_theirs: dismissCard,
  dismiss: dismissCard,
  review_submit: submitAgain,
  remove_photo: removePhoto,
  retry: (_, { session }, card) => retryItems(session, getSelection(card)),
  retry_photo: (_, { session }, card) => retryFailedPhoto(session, getFailedPhoto(card)),
};

export async function openCardDialog(
  system: SimulatedSystem,
  device: SimulatedDevice,
  { cardIndex, actionIndex }: StepOfKind<'resolve_card'>,
): Promise<ConfirmDialog | null> {
  const card = selectItem(await listCards(device.session), cardIndex);
  if (!card) return null;
  const action = selectItem(card.actions, actionIndex)!;
  return async () => {
    await CARD_HANDLERS[action](system, device, card);
    system.events.increment(`card:${action}`);
  };
}

export async function dismissCard(
  { log }: SimulatedSystem,
  device: SimulatedDevice,
  card: AttentionCard,
) {
  const changes = await readCardChanges(device, card);
  await dismissItems(device.session, getSelection(card));
  for (const edit of log.listCurrentEdits(device)) {
    if (includesChange(changes, edit.change)) edit.state = 'dismissed';
  }
}

async function copyAnswers({ log }: SimulatedSystem, device: SimulatedDevice, card: AttentionCard) {
  const changes = await readCardChanges(device, card);
  await copyToNewAnswers(device.session, getSelection(card));
  for (const change of changes.filter(({ kind }) => kind === 'answer_upsert')) {
    log.addEdit(device, { ...change, ...getAttribution(device) }, change);
  }
}

async function submitAgain(system: SimulatedSystem, device: SimulatedDevice, card: AttentionCard) {
  const confirmDialog = await openSubmitDialog(system, device, card.checklist.id);
  await confirmDialog();
}

/** Removing a failed photo also withdraws the submit that waits for it. */
async function removePhoto(system: SimulatedSystem, device: SimulatedDevice, card: AttentionCard) {
  await recordPhotoDeletion(system, device, getFailedPhoto(card), removeFailedPhoto);
  for (const edit of system.log.listCurrentEdits(device)) {
    const { kind, checklistId } = edit.change;
    if (kind === 'submit' && checklistId === card.checklist.id) edit.state = 'replaced';
  }
}

async function readCardChanges(device: SimulatedDevice, card: AttentionCard): Promise<Change[]> {
  const changesByItemId = await readOutboxChanges(device.session);
  return card.items.flatMap(({ itemId }) => changesByItemId.get(itemId) ?? []);
}

function getSelection({ checklist, items }: AttentionCard) {
  return { checklistId: checklist.id, itemIds: items.map(({ itemId }) => itemId) };
}

function getFailedPhoto({ items }: AttentionCard) {
  return items.find((item) => 'photo' in item)!.photo;
}
