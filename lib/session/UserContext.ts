import type { Emitter } from 'mitt';

import type { Answer } from '@/lib/answers/computeAnswer';
import type { SyncApi } from '@/lib/api/SyncApi';
import type { Account } from '@/lib/api/types';
import type { Progress } from '@/lib/checklists/progress';
import type { Database } from '@/lib/database/Database';
import type { Device } from '@/lib/device/Device';
import type { SyncState } from '@/lib/sync/SyncState';

/** Events about stored data are emitted after the commit. */
export type SessionEvents = {
  /** Carries the stored rows, so that the checklist on screen needs no reload. */
  answersSaved: { checklistId: string; answers: Answer[]; progress: Progress };
  /** Any other change. `checklistIds` names the checklists whose answers or photos it affects. */
  dataChanged: { checklistIds: string[] };
  /** The user made an edit that the next sync sends. */
  outboxChanged: undefined;
  syncStateChanged: SyncState;
  uploadProgressed: { photoId: string; bytesSent: number };
};

/** The dependencies of every operation on one user's data. */
export interface UserContext {
  user: Account;
  device: Device;
  database: Database;
  api: SyncApi;
  events: Emitter<SessionEvents>;
  /** Relative to the document directory. */
  mediaDirectory: string;
}
