/** Returns the server's base URL without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTP or HTTPS URL; got "${value ?? ''}"`);
  }
  return value.replace(/\/+$/, '');
}
