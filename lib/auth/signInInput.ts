import { attempt } from 'es-toolkit';
import * as z from 'zod/mini';

import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';

// This only catches typing mistakes: the server decides which addresses are valid.
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@,]+\.[^\s@,.]+$/ });

/** Returns the address as the server compares it, or null if `text` is not an email address. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text.trim().toLowerCase()).data ?? null;
}

/** Returns the email of a `bluetag://sign-in?email=` link, or null for any other URL. */
export function parseInvitationEmail(url: string): string | null {
  const [, parsedUrl] = attempt(() => new URL(url));
  if (parsedUrl?.hostname !== 'sign-in') return null;
  return parseEmail(parsedUrl.searchParams.get('email') ?? '');
}

/** Removes everything but the digits, since a pasted code can include spaces. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
