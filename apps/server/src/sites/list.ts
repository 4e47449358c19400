import { coversGate } from '@liftbar/access';
import { gates, memberships, sites } from '@liftbar/db';
import type { MySite } from '@liftbar/types';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { gateColumns, isGateOfMember } from '../gates/rows';
import {
  effectiveMember,
  hosts,
  isHostOfMember,
  isListed,
  memberWithHost,
} from '../members/rows';
import { siteColumns } from './scope';

export function createSiteLister({ db, now }: Context) {
  const byAccount = db
    .select({ ...memberWithHost, site: siteColumns, gate: gateColumns })
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .leftJoin(hosts, isHostOfMember)
    .leftJoin(gates, isGateOfMember)
    .where(
      and(eq(memberships.accountId, sql.placeholder('accountId')), isListed)
    )
    .orderBy(sql`lower(${sites.name})`, sites.id, sql`lower(${gates.name})`)
    .prepare('sites_by_account');

  return async (accountId: string) => {
    const found = new Map<string, MySite>();
    for (const { site, gate, ...row } of await byAccount.execute({
      accountId,
    })) {
      const entry: MySite = found.get(site.id) ?? {
        ...site,
        membership: effectiveMember(row, now()),
        gates: [],
      };
      if (gate && coversGate(entry.membership, gate.id)) entry.gates.push(gate);
      found.set(site.id, entry);
    }
    return [...found.values()];
  };
}
