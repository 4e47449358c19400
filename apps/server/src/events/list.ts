import { may } from '@liftbar/access';
import { accounts, events, gates, memberships, sites } from '@liftbar/db';
import {
  phoneEventSchema,
  type EventPage,
  type EventQuery,
} from '@liftbar/types';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { siteOfGate } from '../gates/scope';
import { notFound } from '../http/errors';
import { PAGE_FETCH, readCursor, toPage } from '../http/paging';
import { effectiveMember, isListed, selectMembers } from '../members/rows';
import { viewSite } from '../sites/scope';

const positionSchema = phoneEventSchema.pick({ at: true, id: true });

/** The caller's memberships in the sites that the query asks about. */
async function membershipsAsked(
  context: Context,
  accountId: string,
  query: EventQuery
) {
  const siteId = query.gateId
    ? await siteOfGate(context, query.gateId)
    : query.siteId;
  if (query.siteId && query.siteId !== siteId) notFound();
  if (siteId) return [(await viewSite(context, { siteId, accountId })).actor];
  const rows = await selectMembers(context.db).where(
    and(eq(memberships.accountId, accountId), isListed)
  );
  return rows.map((row) => effectiveMember(row, context.now()));
}

export async function listEvents(
  context: Context,
  accountId: string,
  query: EventQuery
): Promise<EventPage> {
  const { db } = context;
  const now = context.now();
  const before = readCursor(positionSchema, query.cursor);
  const asked = await membershipsAsked(context, accountId, query);

  // One page from the top of each site's index, however long its history is.
  const newestOfEachSite = (seesAll: boolean) => {
    const siteIds = asked
      .filter((member) => may(member, 'viewAllEvents', now) === seesAll)
      .map(({ siteId }) => siteId);
    const wanted = and(
      sql`site_id = asked.id`,
      seesAll ? undefined : sql`account_id = ${accountId}`,
      query.gateId ? sql`gate_id = ${query.gateId}` : undefined,
      before && sql`(at, id) < (${new Date(before.at)}, ${before.id})`
    );
    return sql`
      select newest.* from unnest(${sql.param(siteIds)}::uuid[]) asked(id),
      lateral (
        select at, id from ${events} where ${wanted}
        order by at desc, id desc limit ${PAGE_FETCH}
      ) newest`;
  };

  const rows = await db
    .select({
      event: events,
      accountEmail: sql<string>`(select email from ${accounts} where id = events.account_id)`,
      gateName: sql<string>`(select name from ${gates} where id = events.gate_id)`,
      siteName: sql<string>`(select name from ${sites} where id = events.site_id)`,
    })
    .from(events)
    .where(
      sql`id = any(array(
        select id from (
          ${newestOfEachSite(true)} union all ${newestOfEachSite(false)}
        ) merged order by at desc, id desc limit ${PAGE_FETCH}))`
    )
    .orderBy(desc(events.at), desc(events.id));
  const { page, nextCursor } = toPage(rows, ({ event: { at, id } }) => ({
    at,
    id,
  }));
  return {
    events: page.map(({ event, ...names }) => ({ ...event, ...names })),
    nextCursor,
  };
}
