import * as z from 'zod/mini';

import type { Device, Tokens } from '@/lib/device/Device';

import { SessionExpiredError } from './errors';
import { createResponseError, isTokenRejected, parseBody, sendJson } from './http';
import type { SignInResponse } from './types';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
const signInSchema = z.extend(tokensSchema, {
  user: z.object({ id: z.string(), email: z.string(), displayName: z.string() }),
});

export async function requestSignInCode(device: Device, email: string): Promise<void> {
  const response = await sendJson(device, { method: 'POST', path: '/auth/code', body: { email } });
  if (response.status !== 204) throw createResponseError(response);
}

export async function verifySignInCode(
  device: Device,
  email: string,
  code: string,
): Promise<SignInResponse> {
  const response = await sendJson(device, {
    method: 'POST',
    path: '/auth/verify',
    body: { email, code },
  });
  return parseBody(response, signInSchema);
}

export async function refreshTokens(
  device: Device,
  refreshToken: string,
  cancelSignal: AbortSignal,
): Promise<Tokens> {
  const response = await sendJson(device, {
    method: 'POST',
    path: '/auth/refresh',
    token: refreshToken,
    cancelSignal,
  });
  if (isTokenRejected(response)) throw new SessionExpiredError('refresh token was rejected');
  return parseBody(response, tokensSchema);
}

export async function revokeSession(device: Device, refreshToken: string): Promise<void> {
  await sendJson(device, { method: 'POST', path: '/auth/sign-out', token: refreshToken });
}
