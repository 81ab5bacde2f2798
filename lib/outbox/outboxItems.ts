import type { OutboxRequest } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import type { SqlValue } from '@/lib/device/SqliteDriver';

interface OutboxItemState {
  createdAt: string;
  /** Incremented before each send. An item with attempts is immutable. */
  attempts: number;
  state: 'pending' | 'rejected';
  errorCode: string | null;
  error: string | null;
}

export type UnsequencedOutboxItem<Request extends OutboxRequest> = Request & OutboxItemState;

/** A stored item. The database assigns `sequence`. */
export type OutboxItem<Request extends OutboxRequest = OutboxRequest> =
  UnsequencedOutboxItem<Request> & {
    sequence: number;
  };

export const OUTBOX_ITEM_COLUMNS: (keyof OutboxItem)[] = [
  'sequence',
  'id',
  'kind',
  'entityId',
  'payload',
  'createdAt',
  'attempts',
  'state',
  'errorCode',
  'error',
];

/** Returns the items that match the SQL `condition`, first in, first out. */
export async function selectOutboxItems<Request extends OutboxRequest = OutboxRequest>(
  database: Queryable,
  condition: string,
  parameters: SqlValue[] = [],
  limit = Number.MAX_SAFE_INTEGER,
): Promise<OutboxItem<Request>[]> {
  const rows = await database.query<{ payload: string }>(
    `SELECT ${OUTBOX_ITEM_COLUMNS.join()}
     FROM outbox WHERE ${condition} ORDER BY sequence LIMIT ${limit}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }) as OutboxItem<Request>);
}

export async function insertOutboxItem<Request extends OutboxRequest>(
  transaction: Queryable,
  request: Request,
  createdAt: string,
): Promise<UnsequencedOutboxItem<Request>> {
  const { id, kind, entityId, payload } = request;
  await transaction.query(
    `INSERT INTO outbox (id, kind, entityId, checklistId, questionId, changeKey, createdAt, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      kind,
      entityId,
      payload.checklistId,
      'questionId' in payload ? payload.questionId : null,
      getChangeKey(request),
      createdAt,
      JSON.stringify(payload),
    ],
  );
  return {
    ...request,
    createdAt,
    attempts: 0,
    state: 'pending',
    errorCode: null,
    error: null,
  };
}

export async function deleteOutboxItems(
  transaction: Queryable,
  items: OutboxItem[],
): Promise<void> {
  if (items.length === 0) return;
  await transaction.query('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(items.map((item) => item.sequence)),
  ]);
}

export function getChecklistIds(items: OutboxItem[]): string[] {
  return [...new Set(items.map((item) => item.payload.checklistId))];
}

function getChangeKey({ kind, entityId, payload }: OutboxRequest): string {
  if (kind !== 'answer_upsert') return entityId;
  return `${payload.checklistId}/${payload.questionId}/${payload.field}`;
}
