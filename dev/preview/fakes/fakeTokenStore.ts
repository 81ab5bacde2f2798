import type { TokenStore } from '@/lib/device/Device';

function getStorageKey(userId: string): string {
  return `tokens.${userId}`;
}

export const fakeTokenStore: TokenStore = {
  async getTokens(userId) {
    return JSON.parse(localStorage.getItem(getStorageKey(userId)) ?? 'null');
  },
  async setTokens(userId, tokens) {
    localStorage.setItem(getStorageKey(userId), JSON.stringify(tokens));
  },
  async deleteTokens(userId) {
    localStorage.removeItem(getStorageKey(userId));
  },
};
