import type { Device, Tokens } from '@/lib/device/Device';

import { refreshTokens } from './authApi';
import { SessionExpiredError } from './errors';
import { type HttpResponse, isTokenRejected } from './http';

export interface TokenManager {
  getTokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens): Promise<void>;
  /** Sends a request with the access token, and once more after a refresh if that was rejected. */
  sendAuthorized(sendRequest: (token?: string) => Promise<HttpResponse>): Promise<HttpResponse>;
}

export function createTokenManager(
  device: Device,
  userId: string,
  cancelSignal: AbortSignal,
): TokenManager {
  let cachedTokens: Tokens | null = null;
  let activeRefresh: Promise<void> | null = null;

  async function getTokens(): Promise<Tokens | null> {
    cachedTokens ??= await device.tokenStore.getTokens(userId);
    return cachedTokens;
  }

  async function setTokens(tokens: Tokens): Promise<void> {
    cachedTokens = tokens;
    await device.tokenStore.setTokens(userId, tokens);
  }

  /** Requests that were rejected with the same tokens share one refresh. */
  async function replaceTokens(rejectedTokens: Tokens): Promise<void> {
    if (cachedTokens?.accessToken !== rejectedTokens.accessToken) return;
    activeRefresh ??= refreshTokens(device, rejectedTokens.refreshToken, cancelSignal)
      .then(setTokens)
      .finally(() => {
        activeRefresh = null;
      });
    await activeRefresh;
  }

  return {
    getTokens,
    setTokens,
    async sendAuthorized(sendRequest) {
      // The request is sent even without tokens, so that a session only expires while online.
      const tokens = await getTokens();
      const response = await sendRequest(tokens?.accessToken);
      if (!isTokenRejected(response)) return response;
      if (!tokens) throw new SessionExpiredError(`no tokens are stored for user ${userId}`);

      await replaceTokens(tokens);
      return sendRequest(cachedTokens?.accessToken);
    },
  };
}
