import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export interface TokenStore {
  read(userId: string): Promise<string | null>;
  save(userId: string, token: string): Promise<void>;
  remove(userId: string): Promise<void>;
}

const keyOf = (userId: string): string => `blendline.token.${userId}`;

// Readable while the phone is locked, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  read: (userId) => getItemAsync(keyOf(userId), OPTIONS),
  save: (userId, token) => setItemAsync(keyOf(userId), token, OPTIONS),
  remove: (userId) => deleteItemAsync(keyOf(userId), OPTIONS),
};
