import {
  capByHost,
  CURRENT_STATES,
  stateAt,
  type Terms,
} from '@liftbar/access';
import { memberships, type Queries } from '@liftbar/db';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

export const hosts = alias(memberships, 'hosts');

const { hostId, ...publicColumns } = getTableColumns(memberships);
export const memberColumns = publicColumns;
export const memberWithHost = { member: memberColumns, host: hosts };
export const isHostOfMember = eq(hosts.id, hostId);

// A literal, so that prepared statements can use the partial index.
export const isListed = sql`${memberships.state} <> 'revoked'`;
export const isCurrent = inArray(memberships.state, CURRENT_STATES);

export const selectMembers = (db: Queries) =>
  db.select(memberWithHost).from(memberships).leftJoin(hosts, isHostOfMember);

export const isGuestOf = (host: { id: string }) =>
  and(isCurrent, eq(hostId, host.id));

export const currentGuests = (db: Queries, host: { id: string }) =>
  db.select(memberColumns).from(memberships).where(isGuestOf(host));

/** A stored membership as it counts now, given its host and the time. */
export function effectiveMember<Member extends Terms>(
  { member, host }: { member: Member; host: Terms | null },
  now: number
): Member {
  const capped = capByHost(member, host, now);
  return { ...capped, state: stateAt(capped, now) };
}
