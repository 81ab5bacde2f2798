import type { SyncFailure } from '@/lib/sync/SyncState';

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure, string> = {
  network: 'Could not reach the server.',
  server: 'The server had a problem.',
  session_expired: 'You need to sign in again.',
  device: 'This phone could not save the update. Check its free space.',
};
