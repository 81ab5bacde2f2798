import { FAULTS } from './steps';

/** The default seeds must cause each of these, or the simulation proves less than it claims. */
export const EXPECTED_EVENTS = [
  ...FAULTS,
  'late_duplicate',
  'late_first_delivery',
  'request_timeout',
  'restart_during_request',
  'restart_during_statement',
  'token_refreshed',
  'sign_in_after_expiry',
  'access_restored',
  'edit:answer_upsert',
  'edit:photo_meta',
  'edit:photo_delete',
  'edit:submit',
  'edit:clear',
  'edit:note',
  'edit:during_push',
  'edit:during_pull',
  'edit:during_upload',
  'edit:with_wrong_clock',
  'rejection:newer_answer',
  'rejection:already_submitted',
  'rejection:answers_changed',
  'rejection:access_removed',
  'rejection:checklist_deleted',
  'card:use_mine',
  'card:keep_theirs',
  'card:retry',
  'card:copy',
  'card:dismiss',
  'card:review_submit',
  'card:retry_photo',
  'card:remove_photo',
  'checklist:submitted',
  'checklist:reopened',
  'checklist:deleted',
  'checklist:restored',
];

export type EventCounter = ReturnType<typeof createEventCounter>;

export function createEventCounter() {
  const counts: Record<string, number> = {};
  return {
    counts,
    increment(name: string): void {
      counts[name] = (counts[name] ?? 0) + 1;
    },
  };
}

export function countResponseEvents(events: EventCounter, path: string, body): void {
  events.increment('server_request');
  if (path === '/auth/refresh' && body.accessToken) events.increment('token_refreshed');
  for (const { code } of body.results ?? [body]) {
    if (code) events.increment(`rejection:${code}`);
  }
}
