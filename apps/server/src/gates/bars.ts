import { CREDENTIAL_LIFE_MS, heldUntil, losesAccess } from '@liftbar/access';
import {
  gates,
  inTransaction,
  type Bar,
  type Database,
  type Queries,
} from '@liftbar/db';
import { MAX_BARS } from '@liftbar/protocol';
import type { Membership } from '@liftbar/types';
import { eq, sql } from 'drizzle-orm';
import type { SiteScope } from '../sites/scope';
import { gatesOfSite } from './rows';

/** Dropping a bar raises minKeyVersion, so its member never gets back in. */
function saveBars(
  tx: Queries,
  gate: typeof gates.$inferSelect,
  bars: Bar[],
  now: number
) {
  const kept = bars
    .filter((bar) => now - bar.madeAt < CREDENTIAL_LIFE_MS)
    .slice(-MAX_BARS);
  const dropped = bars.filter((bar) => !kept.includes(bar));
  return tx
    .update(gates)
    .set({
      bars: kept,
      keyVersion: gate.keyVersion,
      minKeyVersion: Math.max(
        gate.minKeyVersion,
        ...dropped.map((bar) => bar.keyVersion)
      ),
      revision: gate.revision + 1,
    })
    .where(eq(gates.id, gate.id));
}

/** Bumps each gate that the changes take from the holder of a credential. */
export async function barLostAccess(
  scope: SiteScope,
  changes: { before: Membership; after: Membership }[]
) {
  const { db, now } = scope;
  const holders = changes.filter(({ before }) => heldUntil(before) > now);
  if (holders.length === 0) return;
  for (const gate of await gatesOfSite(scope).for('no key update')) {
    const barred = holders
      .filter(({ before, after }) => losesAccess(before, after, gate.id, now))
      .map(({ before }) => before.id);
    if (barred.length === 0) continue;
    const keyVersion = gate.keyVersion + 1;
    const bars = [
      ...gate.bars.filter((bar) => !barred.includes(bar.membershipId)),
      ...barred.map((membershipId) => ({
        membershipId,
        keyVersion,
        madeAt: now,
      })),
    ];
    await saveBars(db, { ...gate, keyVersion }, bars, now);
  }
}

export const dropOldBars = (db: Database, now: number) =>
  inTransaction(db, async (tx) => {
    const due = await tx
      .select()
      .from(gates)
      .where(
        sql`bars <> '[]' and (bars->0->>'madeAt')::bigint <= ${now - CREDENTIAL_LIFE_MS}`
      )
      .for('no key update', { skipLocked: true });
    for (const gate of due) await saveBars(tx, gate, gate.bars, now);
  });
