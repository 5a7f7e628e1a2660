import type { TokenStore } from '../appServices';

/** A browser has no secure store: the refresh token is an HttpOnly cookie, and the access token stays in memory. */
export const tokenStore: TokenStore = {
  usesCookie: true,
  loadTokens: async () => null,
  saveTokens: async () => undefined,
  clearTokens: async () => undefined,
};
