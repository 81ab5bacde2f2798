import type { Change } from '../EditLog';
import type { SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

const EVENTS_BY_PATH_PREFIX = {
  '/outbox': 'edit:during_push',
  '/sync': 'edit:during_pull',
  '/photos': 'edit:during_upload',
};

export function getAttribution({ user, host }: SimulatedDevice) {
  return { authorId: user.id, capturedAt: host.getCurrentTime().toISOString() };
}

/** Logs the change that `saveEdit` resolves to. It replaces `displayedChange` on the screen. */
export async function recordEdit(
  { log, events }: SimulatedSystem,
  device: SimulatedDevice,
  displayedChange: Change | null,
  saveEdit: () => Promise<Change>,
): Promise<void> {
  const inFlightPaths = device.network.listInFlightPaths();
  const change = await saveEdit();
  log.addEdit(device, change, displayedChange);

  events.increment(`edit:${change.kind}`);
  if ('content' in change && change.content === null) events.increment('edit:clear');
  if ('field' in change && change.field === 'note') events.increment('edit:note');
  if (device.clockOffsetMs !== 0) events.increment('edit:with_wrong_clock');
  for (const [prefix, event] of Object.entries(EVENTS_BY_PATH_PREFIX)) {
    if (inFlightPaths.some((path) => path.startsWith(prefix))) events.increment(event);
  }
}
