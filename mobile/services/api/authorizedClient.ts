import type { Tokens } from '@midmak/domain/contract/accounts';
import { ApiError } from '@midmak/domain/contract/errors';
import type { AppServices } from '../appServices';
import { hasErrorCode, isRejection } from './errors';
import type { ApiClient } from './httpClient';

export interface AuthorizedClient extends ApiClient {
  getAccessToken(): string | undefined;
}

interface AuthorizedClientOptions {
  http: ApiClient;
  services: Pick<AppServices, 'tokenStore' | 'createId'>;
  userId: string;
  initialTokens: Tokens | null;
  /** Aborted at sign-out. No request or refresh starts after that. */
  signal: AbortSignal;
  /** Called when the server rejects the refresh token. A network error never causes it. */
  onExpired: () => void;
}

/** The client of one sign-in: it adds the access token and an idempotency key, and refreshes once after a 401. */
export function createAuthorizedClient({
  http,
  services,
  userId,
  initialTokens,
  signal,
  onExpired,
}: AuthorizedClientOptions): AuthorizedClient {
  const { tokenStore, createId } = services;
  let tokens = initialTokens;
  let runningRefresh: Promise<Tokens> | null = null;

  function assertSignedIn(): void {
    if (signal.aborted) throw new ApiError('unauthorized');
  }

  /** The browser stores a sign-in's cookie even if the page is closed before the app has seen the response. */
  async function assertOwnTokens({ accessToken }: Tokens): Promise<void> {
    const { user } = await http.callRoute('getAccount', {}, { accessToken });
    if (user.id !== userId) throw new ApiError('unauthorized');
  }

  async function refreshTokens(): Promise<Tokens> {
    assertSignedIn();
    try {
      const renewed = await http.callRoute('refreshTokens', {
        refreshToken: tokens?.refreshToken,
        cookie: tokenStore.usesCookie,
      });
      if (tokenStore.usesCookie) await assertOwnTokens(renewed);
      assertSignedIn();
      await tokenStore.saveTokens(renewed);
      tokens = renewed;
      return renewed;
    } catch (error) {
      // A caller would take any other rejection for the rejection of its own request.
      if (!hasErrorCode(error, 'unauthorized') && !isRejection(error)) throw error;
      if (!signal.aborted) onExpired();
      throw new ApiError('unauthorized');
    }
  }

  /** Concurrent requests share one refresh. */
  async function renewTokens(rejectedTokens: Tokens | null): Promise<Tokens> {
    if (tokens && tokens !== rejectedTokens) return tokens;
    runningRefresh ??= refreshTokens().finally(() => {
      runningRefresh = null;
    });
    return runningRefresh;
  }

  return {
    async callRoute(name, input, options = {}) {
      const idempotencyKey = options.idempotencyKey ?? createId();
      const sendWith = ({ accessToken }: Tokens): ReturnType<typeof http.callRoute<typeof name>> => {
        assertSignedIn();
        return http.callRoute(name, input, { ...options, idempotencyKey, accessToken });
      };

      const currentTokens = tokens ?? (await renewTokens(null));
      try {
        return await sendWith(currentTokens);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        return sendWith(await renewTokens(currentTokens));
      }
    },
    getAccessToken: () => tokens?.accessToken,
  };
}
