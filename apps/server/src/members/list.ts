import { MANAGER_ROLES, requireRight, roleMay } from '@liftbar/access';
import { memberships } from '@liftbar/db';
import { textSchema, type MemberPage, type MemberQuery } from '@liftbar/types';
import { and, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { PAGE_FETCH, readCursor, toPage } from '../http/paging';
import type { SiteScope } from '../sites/scope';
import { iso } from '../time';
import { effectiveMember, isCurrent, isListed, selectMembers } from './rows';

/** A User sees their own guests, and an Operator the managers alone. */
function visibleTo({ actor, now }: SiteScope, query: MemberQuery) {
  const { hostId, validUntil, role } = memberships;
  const onlyGuests = query.guests || !roleMay(actor.role, 'viewMembers');
  requireRight(actor, onlyGuests ? 'inviteGuests' : 'viewMembers', now);
  if (onlyGuests) {
    const notEnded = and(
      isCurrent,
      or(isNull(validUntil), gt(validUntil, iso(now)))
    );
    return and(eq(hostId, actor.id), query.guests && notEnded);
  }
  return roleMay(actor.role, 'manageMembers')
    ? undefined
    : inArray(role, MANAGER_ROLES);
}

/** As a subquery, the search reads the index alone, and not every member's row. */
const emailContains = ({ site }: SiteScope, text: string) => sql`
  ${memberships.inviteEmail} in (
    select invite_email from ${memberships}
    where site_id = ${site.id} and ${isListed}
      and invite_email like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`})`;

export async function listMembers(
  scope: SiteScope,
  query: MemberQuery
): Promise<MemberPage> {
  const { inviteEmail, siteId } = memberships;
  const after = readCursor(textSchema, query.cursor);
  const rows = await selectMembers(scope.db)
    .where(
      and(
        eq(siteId, scope.site.id),
        isListed,
        visibleTo(scope, query),
        after ? gt(inviteEmail, after) : undefined,
        query.id ? eq(memberships.id, query.id) : undefined,
        query.q ? emailContains(scope, query.q) : undefined
      )
    )
    .orderBy(inviteEmail)
    .limit(PAGE_FETCH);
  const { page, nextCursor } = toPage(rows, ({ member }) => member.inviteEmail);
  return {
    members: page.map((row) => effectiveMember(row, scope.now)),
    nextCursor,
  };
}
