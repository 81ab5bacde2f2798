import type { FaultProxy, RequestLogEntry } from '@/dev/stack';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import type { RejectedItemSelection } from '@/lib/outbox/resolveRejections';

import type { RequestInterceptor, StackSession } from './stackDevice';
import { syncUntilIdle } from '../session/sessionActions';

export async function syncInOrder(...sessions: StackSession[]): Promise<void> {
  for (const session of sessions) await syncUntilIdle(session);
}

export async function selectRejectedItems(
  { database }: StackSession,
  checklistId: string,
): Promise<RejectedItemSelection> {
  const items = await selectOutboxItems(database, "state = 'rejected' AND checklistId = ?", [
    checklistId,
  ]);
  return { checklistId, itemIds: items.map((item) => item.id) };
}

/** Passes only the next request whose path starts with `pathPrefix` to `handleRequest`. */
export function interceptNextRequest(
  { device }: StackSession,
  pathPrefix: string,
  handleRequest: (sendRequest: () => Promise<Response>) => ReturnType<RequestInterceptor>,
): void {
  device.interceptRequest = (path, sendRequest) => {
    if (!path.startsWith(pathPrefix)) return sendRequest();
    device.interceptRequest = null;
    return handleRequest(sendRequest);
  };
}

/** Runs `action` after the server handled the next matching request, before the device knows. */
export function runBeforeNextResponse(
  session: StackSession,
  pathPrefix: string,
  action: () => unknown,
): void {
  interceptNextRequest(session, pathPrefix, async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  });
}

export function listRequests(proxy: FaultProxy, pathPrefix: string): RequestLogEntry[] {
  return proxy.getRequests().filter(({ path }) => path.startsWith(pathPrefix));
}
