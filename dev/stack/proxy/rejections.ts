import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import { omit } from 'es-toolkit';

import type { Exchange, OutboxItem } from './exchange';
import type { ItemRejection, Rejection } from './faults';
import { relayResponse, sendJson, sendUpstream } from './forwarding';

const DEFAULT_ITEM_REJECTION: Required<Rejection> = {
  status: 422,
  code: 'invalid_payload',
  reason: 'The server refused this change',
};
const DEFAULT_UPLOAD_REJECTION: Required<Rejection> = {
  status: 422,
  code: 'invalid_image',
  reason: 'The server refused this photo',
};

export function findItemIndex(items: OutboxItem[], { itemKind }: ItemRejection): number {
  return items.findIndex(({ kind }) => itemKind === undefined || itemKind === kind);
}

export function rejectUpload(exchange: Exchange, rejection: Rejection): Promise<void> {
  const { status, code, reason } = { ...DEFAULT_UPLOAD_REJECTION, ...rejection };
  return sendJson(exchange, status, { photoId: posix.basename(exchange.path), code, reason });
}

export async function rejectItem(exchange: Exchange, fault: ItemRejection): Promise<void> {
  const { status, code, reason } = { ...DEFAULT_ITEM_REJECTION, ...fault };
  const index = findItemIndex(exchange.items, fault);
  const rejection = { itemId: exchange.items[index]?.id, code, reason, record: null };
  if (exchange.path === '/outbox') return sendJson(exchange, status, rejection);

  const result = { ...rejection, status };
  const otherItems = exchange.items.toSpliced(index, 1);
  if (otherItems.length === 0) return sendJson(exchange, 200, { results: [result] });

  const bytes = Buffer.from(JSON.stringify({ items: otherItems }));
  const headers = {
    ...omit(exchange.headers, ['accept-encoding', 'transfer-encoding']),
    'content-length': String(bytes.length),
  };
  const upstream = await sendUpstream({ ...exchange, headers, body: Readable.from(bytes) });
  if (upstream.statusCode !== 200) return relayResponse(exchange, upstream);

  const { results } = (await json(upstream)) as { results: unknown[] };
  return sendJson(exchange, 200, { results: results.toSpliced(index, 0, result) });
}
