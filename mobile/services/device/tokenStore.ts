import * as SecureStore from 'expo-secure-store';
import type { Tokens } from '@midmak/domain/contract/accounts';
import type { TokenStore } from '../appServices';

const KEY = 'midmak.tokens';
/** A refresh may finish while the phone is locked, and a backup must not carry the sign-in to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  usesCookie: false,
  async loadTokens() {
    // Reading rejects if the Keystore has lost its key. Signing in again is the only remedy, so the app must start.
    const json = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  saveTokens: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
