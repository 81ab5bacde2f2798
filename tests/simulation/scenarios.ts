import type { Step } from './steps';

const FIRST_DEVICE = {
  deviceIndex: 0,
  checklistIndex: 0,
  cardIndex: 0,
  isDeferred: false,
} as const;
const SECOND_DEVICE = { ...FIRST_DEVICE, deviceIndex: 1 };

/** Fixed steps for the card actions that too few seeds reach. */
export const SCENARIOS: Record<string, Step[]> = {
  'a failed photo is removed while a submit waits for it': [
    { ...FIRST_DEVICE, kind: 'answer', content: 'yes' },
    { ...FIRST_DEVICE, kind: 'add_photo', questionId: 'doors' },
    { ...FIRST_DEVICE, kind: 'submit' },
    { ...FIRST_DEVICE, kind: 'fail_uploads' },
    { ...FIRST_DEVICE, kind: 'resolve_card', actionIndex: 1 },
  ],
  'a failed photo is retried after its upload succeeded': [
    { ...FIRST_DEVICE, kind: 'add_photo', questionId: 'doors' },
    { ...FIRST_DEVICE, kind: 'fail_uploads' },
    { ...FIRST_DEVICE, kind: 'resolve_card', actionIndex: 0, isDeferred: true },
    { ...FIRST_DEVICE, kind: 'sync' },
    { ...FIRST_DEVICE, kind: 'resolve_card', actionIndex: 0 },
  ],
  'a rejected answer is copied after its checklist was reopened': [
    { ...FIRST_DEVICE, kind: 'answer', content: 'yes' },
    { ...FIRST_DEVICE, kind: 'submit' },
    { ...FIRST_DEVICE, kind: 'sync' },
    { ...SECOND_DEVICE, kind: 'answer', content: 'no' },
    { ...SECOND_DEVICE, kind: 'sync' },
    { ...SECOND_DEVICE, kind: 'reopen_checklist' },
    { ...SECOND_DEVICE, kind: 'sync' },
    { ...SECOND_DEVICE, kind: 'resolve_card', actionIndex: 2 },
  ],
};
