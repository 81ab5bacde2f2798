import createClient, { type Client, type MethodResponse } from 'openapi-fetch';

import type { paths } from '@/lib/api/schema.generated';

import type { MailCatcher } from './mailCatcher';

export type ApiClient = Client<paths>;
export type SignInResult = MethodResponse<ApiClient, 'post', '/auth/verify'>;

/** Creates a typed client whose calls throw unless the response status is 2xx. */
export function createApiClient(baseUrl: string, bearerToken?: string): ApiClient {
  const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
  const client = createClient<paths>({ baseUrl, headers });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

/** Requests a code, reads it from the mail that the worker sends, and exchanges it for tokens. */
export async function signIn(
  apiUrl: string,
  mail: MailCatcher,
  email: string,
): Promise<SignInResult> {
  const client = createApiClient(apiUrl);
  mail.markMessagesRead(email);
  await client.POST('/auth/code', { body: { email } });
  const code = await mail.waitForCode(email);
  const { data } = await client.POST('/auth/verify', { body: { email, code } });
  if (!data) throw new Error(`POST /auth/verify returned no body for ${email}`);
  return data;
}
