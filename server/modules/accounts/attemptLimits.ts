import { ipKeyGenerator } from 'express-rate-limit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '@midmak/domain/contract/errors';
import { hashSha256 } from '../../crypto';
import { classifyQueryError } from '../../db/pool';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

/** Counted in PostgreSQL, so that they hold across instances. */
export interface AttemptLimiters {
  /**
   * Counts a failed `checkPassword` against the client's address, and against that address with the
   * account. Nothing is counted against the account alone, so a stranger cannot lock its owner out.
   */
  limitPasswordAttempts(
    account: string,
    clientIp: string,
    checkPassword: () => Promise<boolean>,
  ): Promise<boolean>;
  /**
   * Rejects a client that asks for too many mails. Resolves with false when the recipient has had
   * enough: the links already sent stay valid for longer than that limit lasts.
   */
  reserveMail(email: string, clientIp: string): Promise<boolean>;
}

/** Resolves with the seconds until the limit resets if it is exceeded, else with null. */
async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<number | null> {
  try {
    await limiter.consume(key);
    return null;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return Math.ceil(rejection.msBeforeNext / 1000);
    throw classifyQueryError(rejection);
  }
}

async function requirePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const retryAfterSeconds = await consumePoint(limiter, key);
  if (retryAfterSeconds !== null) throw new ApiError('rate_limited', { retryAfterSeconds });
}

export function createAttemptLimiters(pool: pg.Pool): AttemptLimiters {
  const createLimiter = (keyPrefix: string, points: number, duration: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
  const failuresByAccount = createLimiter('password-account', 10, QUARTER_HOUR_SECONDS);
  const failuresByClient = createLimiter('password-client', 100, QUARTER_HOUR_SECONDS);
  const mailsByClient = createLimiter('mail-client', 30, HOUR_SECONDS);
  const mailsByRecipient = createLimiter('mail-recipient', 5, HOUR_SECONDS);

  return {
    async limitPasswordAttempts(account, clientIp, checkPassword) {
      const clientKey = hashSha256(ipKeyGenerator(clientIp));
      const accountKey = hashSha256(`${account} ${clientKey}`);
      // Points are taken before the check and returned after a success, so that parallel guesses count too.
      await requirePoint(failuresByAccount, accountKey);
      await requirePoint(failuresByClient, clientKey);
      if (!(await checkPassword())) return false;
      await Promise.all([failuresByAccount.delete(accountKey), failuresByClient.reward(clientKey)]).catch(
        (error: unknown) => {
          throw classifyQueryError(error);
        },
      );
      return true;
    },
    async reserveMail(email, clientIp) {
      await requirePoint(mailsByClient, hashSha256(ipKeyGenerator(clientIp)));
      return (await consumePoint(mailsByRecipient, hashSha256(email))) === null;
    },
  };
}
