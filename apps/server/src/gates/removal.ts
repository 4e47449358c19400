import {
  gates,
  inTransaction,
  memberships,
  pairings,
  type Database,
  type Queries,
} from '@liftbar/db';
import type { Gate } from '@liftbar/types';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { recordServerEvent } from '../events/record';
import { isListed } from '../members/rows';
import { lockSite, type SiteScope } from '../sites/scope';
import { gateWithModule } from './rows';
import { requireGate } from './scope';

/** The gate keeps its history and loses its key. */
async function retire(tx: Queries, { id, siteId }: Gate) {
  await tx
    .update(gates)
    .set({ state: 'removed', encryptedKey: Buffer.alloc(0), bars: [] })
    .where(eq(gates.id, id));
  await tx.delete(pairings).where(eq(pairings.id, id));
  await tx
    .update(memberships)
    .set({ gateIds: sql`array_remove(${memberships.gateIds}, ${id})` })
    .where(
      and(
        eq(memberships.siteId, siteId),
        isListed,
        arrayContains(memberships.gateIds, [id])
      )
    );
}

export async function removeGate(scope: SiteScope, gateId: string) {
  await retire(scope.db, await requireGate(scope, gateId, 'manageGates'));
  await recordServerEvent(scope, gateId, 'remove');
}

/** Frees a lost or dead unit's id. Returns the gate that had it. */
export const releaseModule = (db: Database, moduleId: string) =>
  inTransaction(db, async (tx) => {
    const [gate] = await gateWithModule(tx, moduleId);
    if (gate) {
      await lockSite(tx, gate.siteId);
      await retire(tx, gate);
    }
    return gate;
  });
