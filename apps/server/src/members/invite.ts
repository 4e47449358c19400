import { randomUUID } from 'node:crypto';
import {
  guestLimit,
  termsOfInvitation,
  whyNoGuestPlace,
  type Terms,
} from '@liftbar/access';
import { accounts, memberships, onlyRow } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal, type NewMember } from '@liftbar/types';
import { and, eq, sql } from 'drizzle-orm';
import { requireGatesOfSite } from '../gates/rows';
import { queueInvitations } from '../mail/invitations';
import type { SiteScope } from '../sites/scope';
import { iso } from '../time';
import {
  currentGuests,
  effectiveMember,
  isListed,
  selectMembers,
} from './rows';
import { withInstants } from './site-dates';

export interface Invitation extends Terms {
  id: string;
  email: string;
}

const listedAs = ({ site }: SiteScope, emails: string[]) =>
  and(
    eq(memberships.siteId, site.id),
    isListed,
    sql`${memberships.inviteEmail} = any(${sql.param(emails)})`
  );

/** Those of the addresses that are already members. */
export async function findMembers(scope: SiteScope, emails: string[]) {
  const rows = await selectMembers(scope.db).where(listedAs(scope, emails));
  return new Set(
    rows
      .filter((row) => effectiveMember(row, scope.now).state !== 'expired')
      .map(({ member }) => member.inviteEmail)
  );
}

export function planInvitation(
  { site, actor, now }: SiteScope,
  request: NewMember,
  members: Set<string>
): Invitation {
  const terms = termsOfInvitation(
    actor,
    withInstants(request, site.timeZone),
    now
  );
  if (members.has(request.email))
    throw new Refusal('already_member', t('refusal.alreadyMember'), 'email');
  return { ...terms, id: randomUUID(), email: request.email };
}

/** Any number of invitations take the same few statements. */
export async function saveInvitations(
  scope: SiteScope,
  invitations: Invitation[]
) {
  const { db, site, actor, now } = scope;
  const emails = invitations.map(({ email }) => email);
  await queueInvitations(scope, emails);
  // A new membership takes the place of an expired one.
  await db
    .update(memberships)
    .set({ state: 'revoked', updatedAt: iso(now) })
    .where(and(listedAs(scope, emails), eq(memberships.state, 'expired')));
  await db.execute(sql`
    insert into ${memberships} (id, site_id, account_id, invite_email, role,
      state, granted_by_id, host_id, valid_from, valid_until, mode, all_gates,
      gate_ids, updated_at)
    select new.id, ${site.id}, account.id, new.email, role,
      case when account.id is null then state else 'active' end,
      ${actor.accountId},
      case when role = 'temporary' then ${actor.id}::uuid end,
      "validFrom", "validUntil", mode, "allGates", "gateIds", ${iso(now)}
    from json_to_recordset(${JSON.stringify(invitations)}) as new(id uuid,
      email text, role role, state membership_state, "validFrom" timestamptz,
      "validUntil" timestamptz, mode access_mode, "allGates" boolean,
      "gateIds" uuid[])
    left join lateral (
      select id from ${accounts} where email = new.email limit 1
    ) account on true`);
}

export async function inviteMember(scope: SiteScope, request: NewMember) {
  const { db, actor, now } = scope;
  const invitation = planInvitation(
    scope,
    request,
    await findMembers(scope, [request.email])
  );
  await requireGatesOfSite(scope, request.gateIds);
  if (guestLimit(actor.role) !== null) {
    const full = whyNoGuestPlace(actor, await currentGuests(db, actor), now);
    if (full) throw new Refusal('guest_limit', full);
  }
  await saveInvitations(scope, [invitation]);
  return effectiveMember(
    onlyRow(await selectMembers(db).where(eq(memberships.id, invitation.id))),
    now
  );
}
