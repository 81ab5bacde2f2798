import { isEqual } from 'es-toolkit';

import type { AnswerField } from '@/lib/answers/computeAnswer';
import type { SubmittedAnswer } from '@/lib/api/types';

import type { SimulatedDevice } from './system/SimulatedDevice';

interface Attribution {
  authorId: string;
  capturedAt: string;
}

/** What a user did, in one form for the log, a device and the server. It holds no item id. */
export type Change = { checklistId: string } & (
  | (Attribution & {
      kind: 'answer_upsert';
      questionId: string;
      field: AnswerField;
      content: string | null;
    })
  | (Attribution & { kind: 'photo_meta'; questionId: string; photoId: string; sha256: string })
  | (Attribution & { kind: 'submit'; answers: SubmittedAnswer[] })
  | { kind: 'photo_delete'; photoId: string }
);

export interface ConfirmedEdit {
  device: SimulatedDevice;
  change: Change;
  /** The change that the screen showed before this edit, the one before that, and so on. */
  previousChanges: Change[];
  /** Only an action of the edit's author changes this. */
  state: 'current' | 'replaced' | 'dismissed';
}

export type EditLog = ReturnType<typeof createEditLog>;

/** Records each edit that lib/ confirmed, from the user's input and never from the outbox. */
export function createEditLog() {
  const edits: ConfirmedEdit[] = [];

  function listCurrentEdits(device: SimulatedDevice): ConfirmedEdit[] {
    return edits.filter((edit) => edit.device === device && edit.state === 'current');
  }

  function listAncestors(change: Change): Change[] {
    const edit = edits.find((candidate) => isEqual(candidate.change, change));
    if (!edit) throw new Error(`no user made the displayed change ${JSON.stringify(change)}`);
    return [change, ...edit.previousChanges];
  }

  return {
    edits,
    listCurrentEdits,
    addEdit(device: SimulatedDevice, change: Change, displayedChange: Change | null): void {
      for (const edit of listCurrentEdits(device)) {
        if (getTarget(edit.change) === getTarget(change)) edit.state = 'replaced';
      }
      const previousChanges = displayedChange ? listAncestors(displayedChange) : [];
      edits.push({ device, change, previousChanges, state: 'current' });
    },
  };
}

export function includesChange(changes: Change[], change: Change): boolean {
  return changes.some((candidate) => isEqual(candidate, change));
}

function getTarget(change: Change): string {
  if (change.kind === 'submit') return change.checklistId;
  if (change.kind !== 'answer_upsert') return change.photoId;
  return `${change.checklistId}/${change.questionId}/${change.field}`;
}
