import { CREDENTIAL_LIFE_MS, type Terms } from '@liftbar/access';
import { gates, memberships, type Database } from '@liftbar/db';
import { and, eq, sql } from 'drizzle-orm';
import { isGateOfMember } from '../gates/rows';
import { hosts, isHostOfMember } from '../members/rows';
import { HOUR, iso } from '../time';

// Noting more than is issued lets the next refreshes skip the write. At worst
// it causes a bump for a credential that has just run out.
const NOTED_AHEAD_MS = 12 * HOUR;

type TermsField = keyof Terms | 'id';

function termsOf<Table extends Record<TermsField, unknown>>(
  table: Table
): Pick<Table, TermsField> {
  const { id, role, state, mode, validFrom, validUntil } = table;
  const { allowOn, allGates, gateIds } = table;
  return {
    id,
    role,
    state,
    mode,
    validFrom,
    validUntil,
    allowOn,
    allGates,
    gateIds,
  };
}

/**
 * Reads an account's memberships with their hosts and gates, and notes that the
 * account holds credentials, in one statement. A change that races it either
 * sees the note and bars those credentials, or makes this read again.
 */
export function createEntitlementReader(db: Database) {
  const accountId = sql.placeholder('accountId');
  const needed = sql.placeholder('needed');
  // xmin differs when the row was changed after this statement's snapshot.
  const noted = db.$with('noted', { id: memberships.id }).as(sql`
    update ${memberships} latest set offline_until = ${sql.placeholder('until')}
    from ${memberships} seen
    where seen.account_id = ${accountId} and seen.state = 'active'
      and (seen.offline_until >= ${needed}) is not true
      and latest.id = seen.id and latest.xmin = seen.xmin
    returning latest.id`);
  const { id, encryptedKey, keyVersion, minKeyVersion } = gates;
  const { bars, pulseMs, autoCloseSec, revision } = gates;
  const statement = db
    .with(noted)
    .select({
      member: termsOf(memberships),
      host: termsOf(hosts),
      gate: {
        id,
        encryptedKey,
        keyVersion,
        minKeyVersion,
        bars,
        pulseMs,
        autoCloseSec,
        revision,
      },
      isNoted: sql<boolean | null>`${memberships.offlineUntil} >= ${needed}
        or ${memberships.id} in (select id from noted)`,
    })
    .from(memberships)
    .innerJoin(gates, isGateOfMember)
    .leftJoin(hosts, isHostOfMember)
    .where(
      and(eq(memberships.accountId, accountId), eq(memberships.state, 'active'))
    )
    .prepare('entitlements');

  return async (account: string, now: number) => {
    const expiry = now + CREDENTIAL_LIFE_MS;
    for (;;) {
      const rows = await statement.execute({
        accountId: account,
        needed: iso(expiry),
        until: iso(expiry + NOTED_AHEAD_MS),
      });
      if (rows.every((row) => row.isNoted)) return rows;
    }
  };
}
