import { gates, memberships, type Queries } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { foldName, Refusal } from '@liftbar/types';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SiteScope } from '../sites/scope';

const { encryptedKey, bars, minKeyVersion, firmwareSeenAt, ...publicColumns } =
  getTableColumns(gates);
export const gateColumns = publicColumns;

export const isActiveGate = sql`${gates.state} = 'active'`;
export const isGateOfMember = and(
  eq(gates.siteId, memberships.siteId),
  isActiveGate
);

export const gateWithModule = (db: Queries, moduleId: string) =>
  db
    .select(gateColumns)
    .from(gates)
    .where(and(eq(gates.moduleId, moduleId), isActiveGate));

export const gatesOfSite = ({ db, site }: SiteScope) =>
  db
    .select()
    .from(gates)
    .where(and(eq(gates.siteId, site.id), isActiveGate))
    .orderBy(gates.id);

export async function requireGatesOfSite(
  scope: SiteScope,
  gateIds: string[] = []
) {
  if (gateIds.length === 0) return;
  const known = new Set((await gatesOfSite(scope)).map(({ id }) => id));
  if (!gateIds.every((id) => known.has(id))) {
    throw new Refusal('invalid', t('invalid.unknownGate'), 'gateIds');
  }
}

export function requireFreeName(name: string, otherGates: { name: string }[]) {
  if (otherGates.some((gate) => foldName(gate.name) === foldName(name))) {
    throw new Refusal('invalid', t('invalid.gateNameTaken'), 'name');
  }
}
