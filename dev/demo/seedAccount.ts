import { randomUUID } from 'node:crypto';
import type { Tokens } from '@midmak/domain/contract/accounts';
import { createApiClient } from '@midmak/server/client/apiClient';
import type { AdjustableClock } from '../server/adjustableClock';
import type { Login } from './logins';
import type { SeedClient } from './seedContext';

export interface SeedTarget {
  apiUrl: string;
  platformApiKey: string;
  /** The clock that the server at `apiUrl` reads. */
  clock: AdjustableClock;
}

interface SeededAccount extends SeedClient {
  /** Sets the login's password. Until then it is random, so nobody can enter data into a partial store. */
  enableLogin(): Promise<void>;
}

export async function seedAccount(
  { apiUrl, platformApiKey, clock }: SeedTarget,
  login: Login,
): Promise<SeededAccount> {
  const anonymous = createApiClient(apiUrl);
  const password = randomUUID();
  const { token } = await createApiClient(apiUrl, platformApiKey).callRoute('inviteSeller', {
    email: login.email,
  });
  let tokens: Tokens = await anonymous.callRoute('confirmPasswordReset', { token, password });
  let issuedAt = clock.getNow();

  const callRoute: SeedClient['callRoute'] = async (name, input, options) => {
    // Moving the clock expires the access token.
    if (clock.getNow() !== issuedAt) {
      tokens = await anonymous.callRoute('refreshTokens', { refreshToken: tokens.refreshToken });
      issuedAt = clock.getNow();
    }
    return createApiClient(apiUrl, tokens.accessToken).callRoute(name, input, options);
  };

  return {
    callRoute,
    async enableLogin() {
      await callRoute('changePassword', { password, newPassword: login.password });
      await anonymous.callRoute('signOut', { refreshToken: tokens.refreshToken });
    },
  };
}
