import { NetworkError, ResponseError, TimeoutError } from '@/lib/api/errors';

export type SignInFailure =
  'offline' | 'timeout' | 'invalid_request' | 'invalid_code' | 'rate_limited' | 'unexpected';

export function getSignInFailure(error: unknown): SignInFailure {
  if (error instanceof TimeoutError) return 'timeout';
  if (error instanceof NetworkError) return 'offline';
  if (!(error instanceof ResponseError)) return 'unexpected';
  if (error.code === 'invalid_code' || error.code === 'rate_limited') return error.code;
  return error.status === 400 ? 'invalid_request' : 'unexpected';
}
