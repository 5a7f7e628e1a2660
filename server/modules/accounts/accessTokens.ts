import { createSecretKey, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { ApiError } from '@midmak/domain/contract/errors';
import type { Context } from '../../context';

const LIFETIME_SECONDS = 15 * 60;

/** Given a string, jsonwebtoken first tries to parse it as a public key, which is slow. */
function getSigningKey(context: Context): KeyObject {
  return createSecretKey(context.settings.authSecret, 'utf8');
}

function getEpochSeconds(context: Context): number {
  return Math.floor(Date.parse(context.getNow()) / 1000);
}

export function signAccessToken(context: Context, sessionId: string): string {
  return jwt.sign({ sid: sessionId, iat: getEpochSeconds(context) }, getSigningKey(context), {
    algorithm: 'HS256',
    expiresIn: LIFETIME_SECONDS,
  });
}

/** Returns the id of the token's session. */
export function verifyAccessToken(context: Context, accessToken: string): string {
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
