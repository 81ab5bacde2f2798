import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { RequestLogEntry } from './requestLog';

const outboxItemSchema = z.looseObject({ id: z.string(), kind: z.string() });
const outboxBodySchema = z.union([
  z.object({ items: z.array(outboxItemSchema) }).transform((batch) => batch.items),
  outboxItemSchema.transform((item) => [item]),
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** One request that passes through the proxy, with its response. */
export interface Exchange {
  method: string;
  path: string;
  upstreamUrl: string;
  headers: IncomingHttpHeaders;
  body: Readable;
  /** Empty unless this is a well-formed outbox request. */
  items: OutboxItem[];
  response: ServerResponse;
  logEntry: RequestLogEntry;
}

export async function createExchange(
  request: IncomingMessage,
  response: ServerResponse,
  logEntry: RequestLogEntry,
  apiUrl: string,
): Promise<Exchange> {
  // A separate stream, so that a fault can stop reading without closing the client's socket.
  const body = request.pipe(new PassThrough());
  request.on('data', (chunk: Buffer) => (logEntry.requestByteCount += chunk.length));
  request.on('error', () => body.destroy());

  const { method, path } = logEntry;
  const upstreamUrl = `${apiUrl}${path}${new URL(request.url ?? path, apiUrl).search}`;
  const exchange = { method, path, upstreamUrl, headers: request.headers, response, logEntry };
  if (!path.startsWith('/outbox')) return { ...exchange, body, items: [] };

  const bytes = await buffer(body);
  const [, items] = attempt(() => outboxBodySchema.parse(JSON.parse(bytes.toString())));
  return { ...exchange, body: Readable.from(bytes), items: items ?? [] };
}
