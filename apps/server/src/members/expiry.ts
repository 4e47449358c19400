import { memberships } from '@liftbar/db';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { SiteScope } from '../sites/scope';
import { iso } from '../time';
import { isCurrent } from './rows';

const expire = ({ db, site, now }: SiteScope, which: SQL) =>
  db
    .update(memberships)
    .set({ state: 'expired', updatedAt: iso(now) })
    .where(and(eq(memberships.siteId, site.id), isCurrent, which));

export const expireGuestsOf = (scope: SiteScope, hostIds: string[]) =>
  expire(scope, sql`${memberships.hostId} = any(${sql.param(hostIds)})`);

/**
 * Reads work expiry out from the clock. It is stored ahead of every change,
 * so that a host who is given more time does not bring old guests back.
 */
export async function settleExpiry(scope: SiteScope) {
  const ended = await expire(
    scope,
    lte(memberships.validUntil, iso(scope.now))
  ).returning({ id: memberships.id });
  if (ended.length > 0)
    await expireGuestsOf(
      scope,
      ended.map(({ id }) => id)
    );
}
