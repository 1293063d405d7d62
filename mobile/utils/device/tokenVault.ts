import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
/** Earlier versions' item, which cannot be read while the phone is locked. Saving over it would not change that. */
const UNLOCKED_ONLY_KEY = 'token';
/** Background uploads mostly run on a locked phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

async function write(token: string): Promise<void> {
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
  await SecureStore.deleteItemAsync(UNLOCKED_ONLY_KEY);
}

async function moveEarlierToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(UNLOCKED_ONLY_KEY);
  if (token) await write(token);
  return token;
}

export const tokenVault = {
  read: async (): Promise<string | null> => (await SecureStore.getItemAsync(KEY)) ?? moveEarlierToken(),
  write,
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
