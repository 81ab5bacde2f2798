import { decodeJwt, SignJWT } from 'jose';

import { createApiClient, type Stack } from '@/dev/stack';
import type { Tokens } from '@/lib/device/Device';
import type { UserSession } from '@/lib/session/UserSession';

export async function getTokens({ device, user }: UserSession): Promise<Tokens> {
  return (await device.tokenStore.getTokens(user.id))!;
}

/** Replaces the access token with a copy that has expired. The refresh token stays valid. */
export async function expireAccessToken(stack: Stack, session: UserSession): Promise<void> {
  const tokens = await getTokens(session);
  const accessToken = await new SignJWT(decodeJwt(tokens.accessToken))
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime('1 minute ago')
    .sign(Buffer.from(stack.settings.JWT_SECRET_KEY!));
  await session.setTokens({ ...tokens, accessToken });
}

/** Invalidates both tokens on the server, without the device's knowledge. */
export async function expireSession(stack: Stack, session: UserSession): Promise<void> {
  const { refreshToken } = await getTokens(session);
  await createApiClient(stack.apiUrl, refreshToken).POST('/auth/sign-out');
}
