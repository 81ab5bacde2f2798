import * as z from 'zod/mini';

import type { Device } from '@/lib/device/Device';

import {
  createResponseError,
  downloadBytes,
  type HttpResponse,
  parseBody,
  sendJson,
  uploadJpeg,
} from './http';
import type { TokenManager } from './TokenManager';
import type { OutboxRequest, OutboxResult, Rejection, SyncPage } from './types';

export interface PhotoUpload {
  id: string;
  checklistId: string;
  sha256: string;
  localUri: string;
}

export interface SyncApi {
  getSyncPage(cursor: string | null): Promise<SyncPage>;
  /** Returns one result per item, in order. Throws unless the response names every item. */
  pushItems(items: OutboxRequest[]): Promise<OutboxResult[]>;
  /** Returns null if the server stored the bytes. Throws unless the response names the photo. */
  uploadPhoto(
    photo: PhotoUpload,
    onProgress: (bytesSent: number) => void,
  ): Promise<Rejection | null>;
  downloadFile(remotePath: string): Promise<Uint8Array>;
}

// These schemas tell the server's responses from an intermediary's. The generated types describe
// the remaining fields.
const syncPageSchema = z.looseObject({ cursor: z.string(), projectIds: z.array(z.string()) });
const itemResultSchema = z.looseObject({ itemId: z.string() });
const batchResultSchema = z.object({ results: z.array(itemResultSchema) });

export function createSyncApi(
  device: Device,
  { sendAuthorized }: TokenManager,
  cancelSignal: AbortSignal,
): SyncApi {
  function sendRequest(method: 'GET' | 'POST', path: string, body?: object): Promise<HttpResponse> {
    return sendAuthorized((token) => sendJson(device, { method, path, body, token, cancelSignal }));
  }

  return {
    async getSyncPage(cursor) {
      const path = cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync';
      return parseBody(await sendRequest('GET', path), syncPageSchema) as SyncPage;
    },

    async pushItems(items) {
      const isBatch = items.length > 1;
      const response = isBatch
        ? await sendRequest('POST', '/outbox/batch', { items })
        : await sendRequest('POST', '/outbox', items[0]);
      const results = isBatch
        ? parseBody(response, batchResultSchema).results
        : [parseBody(response, itemResultSchema)];
      if (items.some((item, index) => item.id !== results[index]?.itemId)) {
        throw createResponseError(response);
      }
      return results as OutboxResult[];
    },

    async uploadPhoto({ id, checklistId, sha256, localUri }, onProgress) {
      const path = `/photos/${id}?checklistId=${encodeURIComponent(checklistId)}&sha256=${sha256}`;
      const response = await sendAuthorized((token) =>
        uploadJpeg(device, { path, filePath: localUri, onProgress, token, cancelSignal }),
      );
      const acceptanceSchema = z.object({ photoId: z.literal(id) });
      if (response.status === 200) {
        parseBody(response, acceptanceSchema);
        return null;
      }
      return parseBody(
        response,
        z.extend(acceptanceSchema, { code: z.string(), reason: z.string() }),
      );
    },

    async downloadFile(path) {
      const response = await sendAuthorized((token) =>
        downloadBytes(device, { path, token, cancelSignal }),
      );
      return parseBody(response, z.instanceof(Uint8Array));
    },
  };
}
