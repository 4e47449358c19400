import { t } from '@liftbar/i18n';
import type { Role } from '@liftbar/types';
import { roleMay } from './rights';
import { coversGate, endOf, isInForce, type Terms } from './standing';

const GUESTS_PER_USER = 5;

/** Owners and Administrators have no limit. */
export const guestLimit = (role: Role) =>
  role === 'user' ? GUESTS_PER_USER : null;

/** An ended window frees its place; "Access on" switched off does not. */
export const placesTaken = (guests: Terms[], now: number) =>
  guests.filter((guest) => isInForce(guest, now)).length;

export function whyNoGuestPlace(host: Terms, guests: Terms[], now: number) {
  const limit = guestLimit(host.role);
  return limit !== null && placesTaken(guests, now) >= limit
    ? t('refusal.guestLimit', { limit })
    : null;
}

export const sustainsGuests = (host: Terms, now: number) =>
  isInForce(host, now) && roleMay(host.role, 'inviteGuests');

/** A guest never has more than the host has now, in time or in gates. */
export function capByHost<Member extends Terms>(
  member: Member,
  host: Terms | null,
  now: number
): Member {
  if (member.role !== 'temporary' || !host) return member;
  const keepsState = member.state === 'revoked' || sustainsGuests(host, now);
  return {
    ...member,
    state: keepsState ? member.state : 'expired',
    validUntil: (endOf(host) < endOf(member) ? host : member).validUntil,
    allGates: member.allGates && host.allGates,
    gateIds: member.allGates
      ? host.gateIds
      : member.gateIds.filter((gateId) => coversGate(host, gateId)),
  };
}
