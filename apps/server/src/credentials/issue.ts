import {
  capByHost,
  coversGate,
  CREDENTIAL_LIFE_MS,
  credentialWindow,
  heldUntil,
  roleMay,
} from '@liftbar/access';
import { gates, memberships } from '@liftbar/db';
import { issueCredential } from '@liftbar/protocol';
import type { CredentialSet } from '@liftbar/types';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { isGateOfMember } from '../gates/rows';
import {
  hosts,
  isHostOfMember,
  isListed,
  memberWithHost,
} from '../members/rows';
import { HOUR, iso } from '../time';

// Noting more than was issued lets the next refreshes skip the write. At worst
// it causes a bump for a credential that has just run out.
const NOTED_AHEAD_MS = CREDENTIAL_LIFE_MS + 12 * HOUR;

export function createIssuer({ db, keyring, now: clock }: Context) {
  // One statement, so rights and key versions come from the same moment.
  const byAccount = db
    .select({ ...memberWithHost, gate: gates })
    .from(memberships)
    .innerJoin(gates, isGateOfMember)
    .leftJoin(hosts, isHostOfMember)
    .where(
      and(eq(memberships.accountId, sql.placeholder('accountId')), isListed)
    )
    .prepare('credentials_by_account');

  const noteHolders = db
    .update(memberships)
    .set({
      offlineUntil: sql`greatest(${memberships.offlineUntil}, ${sql.placeholder('until')})`,
    })
    .where(sql`${memberships.id} = any(${sql.placeholder('ids')})`)
    .prepare('note_holders');

  return async function issue(accountId: string): Promise<CredentialSet> {
    const now = clock();
    const rows = await byAccount.execute({ accountId });
    const due = rows.flatMap(({ member, host, gate }) => {
      const terms = capByHost(member, host, now);
      const window = coversGate(terms, gate.id) && credentialWindow(terms, now);
      return window ? [{ member, gate, window }] : [];
    });
    const ids = due
      .filter(({ member, window }) => heldUntil(member) < window.expiresAt)
      .map(({ member }) => member.id);
    if (ids.length > 0) {
      // Note first, then read again. A removal that races this either sees the
      // note and bars the credential, or is seen and prevents it.
      await noteHolders.execute({ ids, until: iso(now + NOTED_AHEAD_MS) });
      return issue(accountId);
    }
    return {
      serverTime: iso(now),
      credentials: due.map(({ member, gate, window }) =>
        issueCredential(keyring.gateKeyOf(gate), gate, {
          ...window,
          membershipId: member.id,
          manages: roleMay(member.role, 'manageGates'),
          issuedAt: now,
        })
      ),
    };
  };
}
