import {
  capByHost,
  forbidFor,
  guestLimit,
  placesTaken,
  sustainsGuests,
  termsAfterPatch,
  whyUntouchable,
} from '@liftbar/access';
import { memberships, onlyRow } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal, type MemberPatch, type Membership } from '@liftbar/types';
import { and, eq } from 'drizzle-orm';
import { barLostAccess } from '../gates/bars';
import { requireGatesOfSite } from '../gates/rows';
import { notFound } from '../http/errors';
import type { SiteScope } from '../sites/scope';
import { iso } from '../time';
import { expireGuestsOf } from './expiry';
import {
  currentGuests,
  effectiveMember,
  isGuestOf,
  isListed,
  memberColumns,
  selectMembers,
} from './rows';
import { withInstants } from './site-dates';

async function beginChange(
  { db, site, actor, now }: SiteScope,
  memberId: string
) {
  // The row lock makes a refresh record its credential before this, or after.
  const [row] = await selectMembers(db)
    .where(
      and(
        eq(memberships.id, memberId),
        eq(memberships.siteId, site.id),
        isListed
      )
    )
    .for('no key update', { of: memberships });
  if (!row) notFound();
  return {
    actor,
    target: row.member,
    host: row.host,
    ownerId: site.ownerId,
    now,
  };
}

/** Reinstating a guest, or making a host a User, can break the limit too. */
async function checkGuestLimit({ db, now }: SiteScope, host: Membership) {
  const limit = guestLimit(host.role);
  if (
    limit !== null &&
    placesTaken(await currentGuests(db, host), now) > limit
  ) {
    throw new Refusal('guest_limit', t('refusal.hostOverLimit', { limit }));
  }
}

/** Stores a change with all that follows from it: guests' expiry, and bars. */
async function applyChange(
  scope: SiteScope,
  { target, host }: Awaited<ReturnType<typeof beginChange>>,
  fields: Partial<typeof memberships.$inferInsert>
) {
  const { db, actor, now } = scope;
  // Written, not just locked, so that a guest's racing refresh reads again.
  const guests = await db
    .update(memberships)
    .set({ updatedAt: iso(now) })
    .where(isGuestOf(target))
    .returning(memberColumns);
  const saved = onlyRow(
    await db
      .update(memberships)
      .set({ ...fields, updatedAt: iso(now) })
      .where(eq(memberships.id, target.id))
      .returning(memberColumns)
  );
  if (!sustainsGuests(saved, now)) await expireGuestsOf(scope, [saved.id]);
  await checkGuestLimit(scope, host ?? saved);

  const after = effectiveMember({ member: saved, host: host ?? actor }, now);
  await barLostAccess(scope, [
    { before: capByHost(target, host, now), after },
    ...guests.map((guest) => ({
      before: capByHost(guest, target, now),
      after: capByHost(guest, saved, now),
    })),
  ]);
  return after;
}

export async function changeMember(
  scope: SiteScope,
  memberId: string,
  patch: MemberPatch
) {
  const change = await beginChange(scope, memberId);
  const host = change.host ?? scope.actor;
  const terms = termsAfterPatch(
    change,
    withInstants(patch, scope.site.timeZone),
    host
  );
  await requireGatesOfSite(scope, patch.gateIds);
  const hosting =
    terms.role === 'temporary'
      ? { hostId: host.id, grantedById: host.accountId ?? undefined }
      : { hostId: null };
  return applyChange(scope, change, { ...terms, ...hosting });
}

export async function removeMember(scope: SiteScope, memberId: string) {
  const change = await beginChange(scope, memberId);
  forbidFor(whyUntouchable(change));
  await applyChange(scope, change, { state: 'revoked' });
}
