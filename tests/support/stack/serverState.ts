import { hash } from 'node:crypto';
import { join } from 'node:path';

import type { Stack } from '@/dev/stack';

import { listFiles } from '../device/nodeFileStore';

/** Returns a checklist's record with every accepted revision, status event and photo. */
export async function fetchHistory(stack: Stack, checklistId: string) {
  const { data } = await stack.integration.GET('/integration/checklists/{checklist_id}/history', {
    params: { path: { checklist_id: checklistId } },
  });
  return data!;
}

/** Downloads a photo and returns the SHA-256 hash of its bytes. */
export async function fetchPhotoHash(stack: Stack, photoId: string): Promise<string> {
  const { data } = await stack.integration.GET('/integration/photos/{photo_id}', {
    params: { path: { photo_id: photoId } },
    parseAs: 'arrayBuffer',
  });
  return hash('sha256', Buffer.from(data!));
}

export function hasPhotoFile(stack: Stack, photoId: string): boolean {
  const paths = listFiles(join(stack.settings.MEDIA_DIRECTORY!, 'photos'));
  return paths.some((path) => path.includes(photoId));
}
