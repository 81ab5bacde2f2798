import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { Exchange } from './exchange';
import type { Fault } from './faults';
import { forwardRequest, sendHeaders, sendJson, sendText, sendUpstream } from './forwarding';
import { rejectItem, rejectUpload } from './rejections';

const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Site Wi-Fi</title><h1>Sign in to continue</h1>';

async function delayRequest(exchange: Exchange, durationMs: number): Promise<void> {
  const bytes = await buffer(exchange.body);
  await setTimeout(durationMs, undefined, { ref: false });
  await forwardRequest({ ...exchange, body: Readable.from(bytes) });
}

async function dropResponse(exchange: Exchange): Promise<void> {
  await buffer(await sendUpstream(exchange));
  exchange.response.destroy();
}

async function truncateRequest(exchange: Exchange, byteCount: number): Promise<void> {
  const { upstreamUrl, method, headers } = exchange;
  const bytes = await buffer(exchange.body);
  const upstream = request(upstreamUrl, { method, headers, agent: false });
  upstream.write(bytes.subarray(0, byteCount), () => upstream.socket?.end());
  await once(upstream, 'close');
  exchange.response.destroy();
}

async function truncateResponse(exchange: Exchange, byteCount: number): Promise<void> {
  const upstream = await sendUpstream(exchange);
  const bytes = (await buffer(upstream)).subarray(0, byteCount);
  await sendHeaders(exchange, upstream.statusCode ?? 502, upstream.headers);
  exchange.logEntry.responseByteCount = bytes.length;
  exchange.response.write(bytes, () => exchange.response.destroy());
}

export async function applyFault(exchange: Exchange, fault: Fault): Promise<void> {
  exchange.logEntry.faultKind = fault.kind;
  switch (fault.kind) {
    case 'delay':
      return delayRequest(exchange, fault.durationMs);
    case 'drop_request':
      exchange.response.destroy();
      return;
    case 'drop_response':
      return dropResponse(exchange);
    case 'no_response':
      exchange.body.resume();
      return;
    case 'html_response':
      return sendText(exchange, fault.status, 'text/html', CAPTIVE_PORTAL_HTML);
    case 'json_response':
      return sendJson(exchange, fault.status, fault.json);
    case 'truncate_request':
      return truncateRequest(exchange, fault.byteCount);
    case 'truncate_response':
      return truncateResponse(exchange, fault.byteCount);
    case 'reject_item':
      return rejectItem(exchange, fault);
    case 'reject_upload':
      return rejectUpload(exchange, fault);
  }
}
