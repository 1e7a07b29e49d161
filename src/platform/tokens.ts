import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  read(userId: string): Promise<string | null>;
  save(userId: string, token: string): Promise<void>;
  remove(userId: string): Promise<void>;
}

const keyOf = (userId: string): string => `blendline.token.${userId}`;

// Readable while the phone is locked, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  read: (userId) => SecureStore.getItemAsync(keyOf(userId), OPTIONS),
  save: (userId, token) => SecureStore.setItemAsync(keyOf(userId), token, OPTIONS),
  remove: (userId) => SecureStore.deleteItemAsync(keyOf(userId), OPTIONS),
};
