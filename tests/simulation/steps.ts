import * as fc from 'fast-check';

const STEP_COUNT = 120;
const MAX_SHRINK_COUNT = 200;
const HOUR_MS = 3_600_000;
const CENTURY_MS = 100 * 365 * 24 * HOUR_MS;

export const FAULTS = [
  'lost_request',
  'lost_response',
  'html_200',
  'html_401',
  'html_422',
  'error_before_commit',
  'error_after_commit',
] as const;

export type Fault = (typeof FAULTS)[number];

// An index selects among the items that exist when its step runs: see selectItem.
const index = fc.nat(59);
// Most steps use the first checklist, so that devices often edit the same answer.
const checklistIndex = fc.constantFrom(0, 0, 0, 1);
const fault = fc.constantFrom(...FAULTS);
const questionId = fc.constantFrom('doors', 'amps');
const choice = fc.constantFrom('yes', 'no', 'na', null);
const text = fc.constantFrom('12 A', 'no', 'Échangeur 🔧', null);
/** A deferred dialog stays open, while syncs continue, until the device's next user step. */
const isDeferred = fc.boolean();

function defineStep<Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(2), fc.record(fields))
    .map(([deviceIndex, values]) => ({ kind, deviceIndex, ...(values as Fields) }));
  return { weight, arbitrary };
}

const USER_STEPS = [
  defineStep(56, 'answer', { checklistIndex, content: choice }),
  defineStep(6, 'type_answer', { checklistIndex, content: text }),
  defineStep(6, 'type_note', { checklistIndex, content: text }),
  defineStep(10, 'add_photo', { checklistIndex, questionId }),
  defineStep(6, 'delete_photo', { photoIndex: index, isDeferred }),
  defineStep(9, 'submit', { checklistIndex, isDeferred }),
  defineStep(40, 'resolve_card', { cardIndex: index, actionIndex: index, isDeferred }),
];

const NETWORK_STEPS = [
  defineStep(22, 'sync', {}),
  defineStep(6, 'sync_with_fault', {
    fault,
    pathPrefix: fc.constantFrom('/outbox', '/sync', '/photos'),
  }),
  defineStep(4, 'fail_uploads', {}),
  defineStep(8, 'forward_request', { requestIndex: index }),
  defineStep(28, 'complete_request', { requestIndex: index, fault: fc.option(fault, { freq: 2 }) }),
  defineStep(6, 'replay_request', { requestIndex: index }),
];

const DEVICE_STEPS = [
  defineStep(6, 'receive_live_update', {}),
  defineStep(6, 'advance_timers', { durationMs: fc.constantFrom(5_000, 30_000, 120_000) }),
  defineStep(1, 'disconnect', {}),
  defineStep(10, 'reconnect', {}),
  defineStep(4, 'restart', { statementCount: fc.nat(15) }),
  defineStep(3, 'set_clock', { offsetMs: fc.constantFrom(0, -HOUR_MS, HOUR_MS, CENTURY_MS) }),
  defineStep(2, 'expire_access_token', {}),
  defineStep(1, 'expire_session', {}),
  defineStep(12, 'sign_in', {}),
];

const PROJECT_STEPS = [
  defineStep(2, 'remove_access', {}),
  defineStep(16, 'restore_access', {}),
  defineStep(1, 'delete_checklist', { checklistIndex }),
  defineStep(8, 'restore_checklists', {}),
  defineStep(10, 'reopen_checklist', { checklistIndex }),
];

const ALL_STEPS = [...USER_STEPS, ...NETWORK_STEPS, ...DEVICE_STEPS, ...PROJECT_STEPS];

type GeneratedValue<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = GeneratedValue<(typeof ALL_STEPS)[number]['arbitrary']>;
export type UserStep = GeneratedValue<(typeof USER_STEPS)[number]['arbitrary']>;
export type StepOfKind<Kind extends Step['kind']> = Extract<Step, { kind: Kind }>;

const optionalStep = fc.option(fc.noShrink(fc.oneof(...ALL_STEPS)), { freq: STEP_COUNT });

/** Shrinking replaces each step that a failure does not need with null. */
export const stepsArbitrary: fc.Arbitrary<(Step | null)[]> = fc.limitShrink(
  fc.noBias(fc.array(optionalStep, { minLength: STEP_COUNT, maxLength: STEP_COUNT })),
  MAX_SHRINK_COUNT,
);

/** Returns undefined only if `items` is empty. */
export function selectItem<Item>(items: Item[], itemIndex: number): Item | undefined {
  return items[itemIndex % items.length];
}
