import { type IncomingMessage, type OutgoingHttpHeaders, request } from 'node:http';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { omit } from 'es-toolkit';

import type { Exchange } from './exchange';

/** Streams the request to the server and resolves when the response headers arrive. */
export function sendUpstream(exchange: Exchange): Promise<IncomingMessage> {
  const { upstreamUrl, method, headers, body } = exchange;
  return new Promise((resolve, reject) => {
    const upstream = request(upstreamUrl, { method, headers, agent: false }, resolve);
    upstream.on('error', reject);
    body.pipe(upstream);
    finished(body).catch((error: Error) => upstream.destroy(error));
  });
}

/** Sends the status and headers once the request is read, so that the client sees no TCP reset. */
export async function sendHeaders(
  { body, response, logEntry }: Exchange,
  status: number,
  headers: OutgoingHttpHeaders,
): Promise<void> {
  await finished(body.unpipe().resume());
  logEntry.status = status;
  // Browsers silently resend a request that fails on a reused connection, which hides a fault.
  response.writeHead(status, { ...omit(headers, ['keep-alive']), connection: 'close' });
}

async function sendResponse(
  exchange: Exchange,
  status: number,
  headers: OutgoingHttpHeaders,
  body: Readable,
): Promise<void> {
  await sendHeaders(exchange, status, headers);
  body.on('data', (chunk: Buffer) => (exchange.logEntry.responseByteCount += chunk.length));
  await pipeline(body, exchange.response);
}

export function sendText(
  exchange: Exchange,
  status: number,
  contentType: string,
  text: string,
): Promise<void> {
  const bytes = Buffer.from(text);
  const headers = { 'content-type': contentType, 'content-length': bytes.length };
  return sendResponse(exchange, status, headers, Readable.from(bytes));
}

export function sendJson(exchange: Exchange, status: number, json: unknown): Promise<void> {
  return sendText(exchange, status, 'application/json', JSON.stringify(json));
}

export function relayResponse(exchange: Exchange, upstream: IncomingMessage): Promise<void> {
  return sendResponse(exchange, upstream.statusCode ?? 502, upstream.headers, upstream);
}

export async function forwardRequest(exchange: Exchange): Promise<void> {
  await relayResponse(exchange, await sendUpstream(exchange));
}
