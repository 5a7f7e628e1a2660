import type { Tokens } from '@midmak/domain/contract/accounts';
import { idField } from '@midmak/domain/contract/fields';
import type { SigningContext } from '../../context';
import { isSameSecret, signText } from '../../crypto';
import type { ApiRequest } from '../../http/handlers';
import { signAccessToken } from './accessTokens';

export const SESSION_IDLE_DAYS = 90;

/** A refresh token is derived from these values and the secret, so none is stored. */
export interface TokenSource {
  id: string;
  salt: string;
  generation: number;
}

function deriveRefreshToken(context: SigningContext, { id, salt, generation }: TokenSource): string {
  return `${id}.${generation}.${signText(context.settings.authSecret, 'refresh-token', `${salt}.${generation}`)}`;
}

export function issueTokens(context: SigningContext, source: TokenSource): Required<Tokens> {
  return {
    accessToken: signAccessToken(context, source.id),
    refreshToken: deriveRefreshToken(context, source),
  };
}

/** The id of the session that the token claims. It is not verified. */
export function parseSessionId(refreshToken: string): string | undefined {
  return idField.safeParse(refreshToken.split('.')[0]).data;
}

/** Returns the token's own generation, which may be older than the session's. */
export function verifyRefreshToken(
  context: SigningContext,
  refreshToken: string,
  { id, salt }: Omit<TokenSource, 'generation'>,
): TokenSource | undefined {
  const source = { id, salt, generation: Number(refreshToken.split('.')[1]) };
  return isSameSecret(refreshToken, deriveRefreshToken(context, source)) ? source : undefined;
}

/** With `cookie`, the refresh token travels as a cookie and is left out of the body. */
export function deliverTokens(
  request: ApiRequest<'signIn' | 'confirmPasswordReset' | 'refreshTokens'>,
  tokens: Required<Tokens>,
): Tokens {
  if (!request.input.cookie) return tokens;
  request.refreshCookie.write(tokens.refreshToken, SESSION_IDLE_DAYS);
  return { accessToken: tokens.accessToken };
}

export function readRefreshToken({ input, refreshCookie }: ApiRequest<'refreshTokens' | 'signOut'>): string {
  return (input.cookie ? refreshCookie.read() : input.refreshToken) ?? '';
}
