import { attempt, sumBy } from 'es-toolkit';
import * as z from 'zod/mini';

import type { Device } from '@/lib/device/Device';

import { ResponseError } from './errors';
import { runWithTimeout } from './timeout';

interface HttpRequest {
  path: string;
  token?: string;
  cancelSignal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Parsed JSON or downloaded bytes. Null for other text, such as a captive portal page. */
  body: unknown;
}

const errorBodySchema = z.object({ code: z.string(), reason: z.string() });

export function sendJson(
  device: Device,
  request: HttpRequest & { method: 'GET' | 'POST'; body?: object },
): Promise<HttpResponse> {
  return runWithTimeout(async (signal, resetTimeout) => {
    const response = await device.fetch(device.apiUrl + request.path, {
      method: request.method,
      headers: { ...getAuthorizationHeader(request), 'Content-Type': 'application/json' },
      body: JSON.stringify(request.body),
      signal,
    });
    resetTimeout();
    return parseResponse(response.status, await response.text());
  }, request.cancelSignal);
}

export function uploadJpeg(
  device: Device,
  request: HttpRequest & { filePath: string; onProgress(bytesSent: number): void },
): Promise<HttpResponse> {
  return runWithTimeout(async (signal, resetTimeout) => {
    const { status, body } = await device.fileStore.uploadFile(request.filePath, {
      url: device.apiUrl + request.path,
      headers: { ...getAuthorizationHeader(request), 'Content-Type': 'image/jpeg' },
      signal,
      onProgress: (bytesSent) => {
        resetTimeout();
        request.onProgress(bytesSent);
      },
    });
    return parseResponse(status, body);
  }, request.cancelSignal);
}

/** The body of a 200 response is a Uint8Array. */
export function downloadBytes(device: Device, request: HttpRequest): Promise<HttpResponse> {
  return runWithTimeout(async (signal, resetTimeout) => {
    const response = await device.fetch(device.apiUrl + request.path, {
      method: 'GET',
      headers: getAuthorizationHeader(request),
      signal,
    });
    if (response.status !== 200 || !response.body) {
      return parseResponse(response.status, await response.text());
    }

    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      chunks.push(result.value);
      resetTimeout();
    }
    return { status: response.status, body: concatenateChunks(chunks) };
  }, request.cancelSignal);
}

/** Returns the body if it matches `schema`, and throws a ResponseError otherwise. */
export function parseBody<Body>(response: HttpResponse, schema: z.ZodMiniType<Body>): Body {
  const result = schema.safeParse(response.body);
  if (!result.success) throw createResponseError(response);
  return result.data;
}

export function createResponseError(response: HttpResponse): ResponseError {
  return new ResponseError(response.status, getErrorCode(response));
}

/** A 401 from a captive portal or a proxy has no error code, and says nothing about the token. */
export function isTokenRejected(response: HttpResponse): boolean {
  return response.status === 401 && getErrorCode(response) !== null;
}

function getErrorCode(response: HttpResponse): string | null {
  return errorBodySchema.safeParse(response.body).data?.code ?? null;
}

function getAuthorizationHeader({ token }: HttpRequest): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function parseResponse(status: number, text: string): HttpResponse {
  const [, body] = attempt((): unknown => JSON.parse(text));
  return { status, body };
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
