import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/lib/device/Device';

/** The default access level throws while an iPhone is locked, which is when background sync runs. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** One entry holds both tokens, so that they are replaced atomically. */
function getKey(userId: string): string {
  return `tokens.${userId}`;
}

export const tokenStore: TokenStore = {
  async getTokens(userId) {
    const json = await SecureStore.getItemAsync(getKey(userId), OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  setTokens: (userId, tokens) =>
    SecureStore.setItemAsync(getKey(userId), JSON.stringify(tokens), OPTIONS),
  deleteTokens: (userId) => SecureStore.deleteItemAsync(getKey(userId), OPTIONS),
};
