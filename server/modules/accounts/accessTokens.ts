import { createSecretKey, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { ApiError } from '@midmak/domain/contract/errors';
import type { SigningContext } from '../../context';

const LIFETIME_SECONDS = 15 * 60;

/** Given a string, jsonwebtoken first tries to parse it as a public key, which is slow. */
function getSigningKey(context: SigningContext): KeyObject {
  return createSecretKey(context.settings.authSecret, 'utf8');
}

function getEpochSeconds(context: SigningContext): number {
  return Math.floor(Date.parse(context.getNow()) / 1000);
}

export function signAccessToken(context: SigningContext, sessionId: string): string {
  return jwt.sign({ sid: sessionId, iat: getEpochSeconds(context) }, getSigningKey(context), {
    algorithm: 'HS256',
    expiresIn: LIFETIME_SECONDS,
  });
}

/** Returns the id of the token's session. */
export function verifyAccessToken(context: SigningContext, accessToken: string): string {
  try {
    const payload = jwt.verify(accessToken, getSigningKey(context), {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(context),
    });
    return (payload as { sid: string }).sid;
  } catch {
    throw new ApiError('unauthorized');
  }
}
