import { inTransaction, memberships, sites, type Queries } from '@liftbar/db';
import type { Membership, Site } from '@liftbar/types';
import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Request, Response } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { notFound } from '../http/errors';
import { idParam } from '../http/input';
import { settleExpiry } from '../members/expiry';
import { effectiveMember, isListed, selectMembers } from '../members/rows';

const { deletedAt, ...publicColumns } = getTableColumns(sites);
export const siteColumns = publicColumns;

export interface Visit {
  siteId: string;
  accountId: string;
}

/** One caller in one site. Every query about a site starts from this. */
export interface SiteScope {
  db: Queries;
  site: Site;
  accountId: string;
  actor: Membership;
  now: number;
}

export const visitOf = (request: Request, response: Response): Visit => ({
  siteId: idParam(request),
  accountId: callerOf(response).accountId,
});

const selectSite = (db: Queries, siteId: string) =>
  db
    .select(siteColumns)
    .from(sites)
    .where(and(eq(sites.id, siteId), isNull(deletedAt)));

/** Changes to a site run one at a time, on whichever copy of the server. */
export const lockSite = (tx: Queries, siteId: string) =>
  selectSite(tx, siteId).for('no key update');

async function scopeOf(
  db: Queries,
  [site]: Site[],
  visit: Visit,
  now: number
): Promise<SiteScope> {
  const [row] = await selectMembers(db)
    .where(
      and(
        eq(memberships.accountId, visit.accountId),
        eq(memberships.siteId, visit.siteId)
      )
    )
    .orderBy(desc(isListed))
    .limit(1);
  if (!site || !row) notFound();
  return {
    db,
    site,
    accountId: visit.accountId,
    actor: effectiveMember(row, now),
    now,
  };
}

export const viewSite = async ({ db, now }: Context, visit: Visit) =>
  scopeOf(db, await selectSite(db, visit.siteId), visit, now());

export const changeSite = <Result>(
  { db, now }: Context,
  visit: Visit,
  change: (scope: SiteScope) => Promise<Result>
) =>
  inTransaction(db, async (tx) => {
    const scope = await scopeOf(
      tx,
      await lockSite(tx, visit.siteId),
      visit,
      now()
    );
    await settleExpiry(scope);
    return change(scope);
  });
