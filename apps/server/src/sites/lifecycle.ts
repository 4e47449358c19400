import { requireRight } from '@liftbar/access';
import {
  accounts,
  inTransaction,
  memberships,
  onlyRow,
  sites,
} from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal, type NewSite } from '@liftbar/types';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { gatesOfSite } from '../gates/rows';
import { isListed } from '../members/rows';
import { iso } from '../time';
import { siteColumns, type SiteScope } from './scope';

const SITES_PER_ACCOUNT = 100;

export const createSite = (
  { db, now }: Context,
  ownerId: string,
  fields: NewSite
) =>
  inTransaction(db, async (tx) => {
    const owner = onlyRow(
      await tx
        .select()
        .from(accounts)
        .where(eq(accounts.id, ownerId))
        .for('no key update')
    );
    const owned = await tx.$count(
      sites,
      and(eq(sites.ownerId, ownerId), isNull(sites.deletedAt))
    );
    if (owned >= SITES_PER_ACCOUNT) {
      throw new Refusal(
        'conflict',
        t('refusal.limitReached.sites', { limit: SITES_PER_ACCOUNT })
      );
    }
    const site = onlyRow(
      await tx
        .insert(sites)
        .values({ ...fields, ownerId, createdAt: iso(now()) })
        .returning(siteColumns)
    );
    await tx.insert(memberships).values({
      siteId: site.id,
      accountId: ownerId,
      inviteEmail: owner.email,
      role: 'owner',
      state: 'active',
      grantedById: ownerId,
      mode: 'permanent',
      allGates: true,
      gateIds: [],
      updatedAt: site.createdAt,
    });
    return site;
  });

export async function deleteSite(scope: SiteScope) {
  const { db, site, actor, now } = scope;
  requireRight(actor, 'deleteSite', now);
  if ((await gatesOfSite(scope)).length > 0)
    throw new Refusal('conflict', t('refusal.siteHasGates'));
  await db
    .update(sites)
    .set({ deletedAt: iso(now) })
    .where(eq(sites.id, site.id));
  await db
    .update(memberships)
    .set({ state: 'revoked', updatedAt: iso(now) })
    .where(and(eq(memberships.siteId, site.id), isListed));
}
