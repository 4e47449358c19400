import { gates, onlyRow } from '@liftbar/db';
import type { GatePatch } from '@liftbar/types';
import { eq } from 'drizzle-orm';
import type { SiteScope } from '../sites/scope';
import { gateColumns, gatesOfSite, requireFreeName } from './rows';
import { requireGate } from './scope';

export async function changeGate(
  scope: SiteScope,
  gateId: string,
  patch: GatePatch
) {
  const gate = await requireGate(scope, gateId, 'manageGates');
  const { name, pulseMs, autoCloseSec } = { ...gate, ...patch };
  requireFreeName(
    name,
    (await gatesOfSite(scope)).filter(({ id }) => id !== gateId)
  );
  // The module does not hold the name, so a renaming leaves nothing to carry.
  const concernsModule =
    pulseMs !== gate.pulseMs || autoCloseSec !== gate.autoCloseSec;
  return onlyRow(
    await scope.db
      .update(gates)
      .set({ ...patch, revision: gate.revision + Number(concernsModule) })
      .where(eq(gates.id, gateId))
      .returning(gateColumns)
  );
}
