import type { Membership, MembershipState } from '@liftbar/types';

/** The part of a membership that decides what it opens, and when. */
export type Terms = Pick<
  Membership,
  | 'role'
  | 'state'
  | 'mode'
  | 'validFrom'
  | 'validUntil'
  | 'allowOn'
  | 'allGates'
  | 'gateIds'
>;

export type Standing =
  'good' | 'notStarted' | 'expired' | 'suspended' | 'switchedOff' | 'revoked';

/** The states in which a person is "already a member". */
export const CURRENT_STATES: MembershipState[] = [
  'invited',
  'active',
  'suspended',
];

export const startOf = ({ validFrom }: Pick<Terms, 'validFrom'>) =>
  validFrom ? Date.parse(validFrom) : -Infinity;

export const endOf = ({ validUntil }: Pick<Terms, 'validUntil'>) =>
  validUntil ? Date.parse(validUntil) : Infinity;

/** Any membership with validUntil in the past is expired. */
export function stateAt(terms: Terms, now: number): MembershipState {
  return terms.state !== 'revoked' && now >= endOf(terms)
    ? 'expired'
    : terms.state;
}

/** Neither ended nor suspended, though it may not open anything right now. */
export function isInForce(terms: Terms, now: number) {
  const state = stateAt(terms, now);
  return state === 'invited' || state === 'active';
}

/** Opening needs validFrom ≤ now < validUntil, and the host's switch on. */
export function standingAt(terms: Terms, now: number): Standing {
  const state = stateAt(terms, now);
  if (state !== 'invited' && state !== 'active') return state;
  if (terms.mode === 'whileAllowed' && !terms.allowOn) return 'switchedOff';
  return now < startOf(terms) ? 'notStarted' : 'good';
}

export const coversGate = (terms: Terms, gateId: string) =>
  terms.allGates || terms.gateIds.includes(gateId);
