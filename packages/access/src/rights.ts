import { t } from '@liftbar/i18n';
import { Refusal, ROLES, type Role } from '@liftbar/types';
import { standingAt, type Terms } from './standing';

export const MANAGER_ROLES: Role[] = ['owner', 'admin', 'operator'];

const HOLDERS = {
  open: ROLES,
  inviteGuests: ['owner', 'admin', 'user'],
  manageGates: MANAGER_ROLES,
  viewMembers: MANAGER_ROLES,
  viewAllEvents: MANAGER_ROLES,
  manageMembers: ['owner', 'admin'],
  deleteSite: ['owner'],
} satisfies Record<string, readonly Role[]>;
export type Right = keyof typeof HOLDERS;

export const roleMay = (role: Role, right: Right) =>
  HOLDERS[right].some((holder) => holder === role);

/** What it takes to add, change or remove a member of this role. */
export const rightOver = (role: Role): Right =>
  role === 'temporary' ? 'inviteGuests' : 'manageMembers';

export const outranks = (role: Role, other: Role) =>
  ROLES.indexOf(role) < ROLES.indexOf(other);

/** Why the member may not use the right now, or null when they may. */
export function whyNot(terms: Terms, right: Right, now: number) {
  const standing = standingAt(terms, now);
  if (standing !== 'good') return t(`refusal.inactive.${standing}`);
  return roleMay(terms.role, right) ? null : t(`refusal.lacksRight.${right}`);
}

export const may = (terms: Terms, right: Right, now: number) =>
  whyNot(terms, right, now) === null;

export function forbidFor(reason: string | null) {
  if (reason) throw new Refusal('forbidden', reason);
}

export const requireRight = (terms: Terms, right: Right, now: number) =>
  forbidFor(whyNot(terms, right, now));
