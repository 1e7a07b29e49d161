import type { TokenStore } from './tokens';

const keyOf = (userId: string): string => `blendline:token:${userId}`;

// A browser has no secure store. The content security policy keeps other scripts off the page.
export const tokens: TokenStore = {
  read: async (userId) => localStorage.getItem(keyOf(userId)),
  save: async (userId, token) => localStorage.setItem(keyOf(userId), token),
  remove: async (userId) => localStorage.removeItem(keyOf(userId)),
};
