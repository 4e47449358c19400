import { rateLimits, type Database } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal } from '@liftbar/types';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getTableName } from 'drizzle-orm';
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

export class TooManyAttempts extends Refusal {
  readonly waitSeconds: number;

  constructor(waitMs: number) {
    const wait = formatDistanceStrict(0, waitMs, { roundingMethod: 'ceil' });
    super('rate_limited', t('refusal.tooMany', { wait }));
    this.waitSeconds = Math.ceil(waitMs / 1000);
  }
}

/** A limit that all copies of the server count together. */
export const sharedLimit = (
  db: Database,
  name: string,
  points: number,
  periodMs: number
) =>
  new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: periodMs / 1000,
  });

export async function spend(limiter: RateLimiterAbstract, key: string) {
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new TooManyAttempts(error.msBeforeNext)
      : error;
  }
}
