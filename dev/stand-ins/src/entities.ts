import { randomUUID } from 'node:crypto';
import type { Account, Gate, Membership } from '@liftbar/types';

const accountIds = new Map<string, string>();

/** The same address always gets the same id. */
export function newAccount(email: string): Account {
  const id = accountIds.get(email) ?? randomUUID();
  accountIds.set(email, id);
  return { id, email, displayName: email, createdAt: new Date().toISOString() };
}

export const newMembership = (
  fields: Pick<Membership, 'siteId'> & Partial<Membership>
): Membership => ({
  id: randomUUID(),
  accountId: randomUUID(),
  inviteEmail: 'driver@example.org',
  role: 'user',
  state: 'active',
  grantedById: randomUUID(),
  validFrom: null,
  validUntil: null,
  mode: 'permanent',
  allowOn: true,
  allGates: true,
  gateIds: [],
  offlineUntil: null,
  updatedAt: new Date().toISOString(),
  ...fields,
});

export const newGate = (
  fields: Pick<Gate, 'siteId' | 'name' | 'moduleId'>
): Gate => ({
  id: randomUUID(),
  keyVersion: 1,
  pulseMs: 500,
  autoCloseSec: null,
  firmware: '1.0.0',
  lastSeenAt: null,
  state: 'active',
  revision: 1,
  deliveredRevision: 0,
  ...fields,
});
