import { may } from '@liftbar/access';
import { events, gates, inTransaction, memberships } from '@liftbar/db';
import {
  phoneEventSchema,
  type EventReceipts,
  type PhoneEvent,
} from '@liftbar/types';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { memberColumns } from '../members/rows';
import { iso } from '../time';
import { noteGateReports } from './gate-reports';

const claimedIdSchema = z.object({ id: z.string() });

/** Of these gates, the ones in sites that the account has ever belonged to. */
async function knownGates(
  { db, now }: Context,
  accountId: string,
  gateIds: string[]
) {
  const rows = await db
    .select({ gateId: gates.id, member: memberColumns })
    .from(gates)
    .innerJoin(memberships, eq(memberships.siteId, gates.siteId))
    .where(
      and(
        inArray(gates.id, [...new Set(gateIds)]),
        eq(memberships.accountId, accountId)
      )
    );
  const known = new Map<string, { siteId: string; byManager: boolean }>();
  for (const { gateId, member } of rows) {
    const byManager =
      known.get(gateId)?.byManager || may(member, 'manageGates', now());
    known.set(gateId, { siteId: member.siteId, byManager });
  }
  return known;
}

/** Returns the ids that were new. */
const store = (
  { db }: Context,
  accountId: string,
  batch: (PhoneEvent & { byManager: boolean })[]
) =>
  inTransaction(db, async (tx) => {
    // In id order, so that two copies given the same events cannot deadlock.
    const { rows } = await tx.execute<{ id: string }>(sql`
      insert into ${events}
        (id, site_id, gate_id, account_id, kind, result, at, offline)
      select id, "siteId", "gateId", ${accountId}, kind, result, at, offline
      from json_to_recordset(${JSON.stringify(batch)}) as event(id text,
        "siteId" uuid, "gateId" uuid, kind event_kind, result text,
        at timestamptz, offline boolean)
      order by id on conflict do nothing returning id`);
    const newIds = new Set(rows.map(({ id }) => id));
    await noteGateReports(
      tx,
      batch.filter(({ id }) => newIds.has(id))
    );
    return newIds;
  });

export async function uploadEvents(
  context: Context,
  accountId: string,
  uploaded: unknown[]
): Promise<EventReceipts> {
  const parsed = uploaded.map(
    (event) => phoneEventSchema.safeParse(event).data
  );
  const known = await knownGates(
    context,
    accountId,
    parsed.flatMap((event) => event?.gateId ?? [])
  );
  const admitted = parsed.map((event) => {
    const gate = event && known.get(event.gateId);
    if (!event || gate?.siteId !== event.siteId) return undefined;
    // A phone's clock must not pin an event to the top of the list.
    const at = iso(Math.min(Date.parse(event.at), context.now()));
    return { ...event, at, byManager: gate.byManager };
  });
  const newIds = await store(
    context,
    accountId,
    admitted.filter((event) => event !== undefined)
  );
  return {
    results: admitted.map((event, index) =>
      event
        ? {
            id: event.id,
            status: newIds.delete(event.id) ? 'stored' : 'duplicate',
          }
        : {
            id: claimedIdSchema.safeParse(uploaded[index]).data?.id ?? null,
            status: 'rejected',
          }
    ),
  };
}
