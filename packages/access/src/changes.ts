import { t } from '@liftbar/i18n';
import { Refusal, type MemberPatch, type Membership } from '@liftbar/types';
import {
  forbidFor,
  outranks,
  requireRight,
  rightOver,
  roleMay,
  whyNot,
} from './rights';
import { coversGate, stateAt, type Terms } from './standing';
import { checkTerms, defaultMode } from './terms';

export interface Change {
  actor: Membership;
  target: Membership;
  /** The account that created the site. */
  ownerId: string;
  now: number;
}

/** Why the actor may neither change nor remove the target, or null. */
export function whyUntouchable({ actor, target, ownerId, now }: Change) {
  const barred = whyNot(actor, rightOver(target.role), now);
  if (barred) return barred;
  if (target.accountId === actor.accountId) return t('refusal.ownMembership');
  if (target.accountId === ownerId) return t('refusal.founder');
  if (outranks(target.role, actor.role)) return t('refusal.ownerOnly');
  if (roleMay(actor.role, 'manageMembers')) return null;
  if (target.grantedById !== actor.accountId) return t('refusal.notYourGuest');
  return stateAt(target, now) === 'suspended'
    ? t('refusal.guestSuspended')
    : null;
}

function nextState({ target, now }: Change, patch: MemberPatch) {
  const state = stateAt(target, now);
  if (state === 'expired' && target.role === 'temporary') {
    throw new Refusal('conflict', t('refusal.guestExpired'));
  }
  if (state === 'expired' && patch.validUntil === undefined) {
    throw new Refusal('invalid', t('refusal.memberExpired'), 'validUntil');
  }
  if ((patch.state ?? state) === 'suspended') return 'suspended';
  return target.accountId ? 'active' : 'invited';
}

/**
 * The target's terms after a patch, whose date must already be an instant.
 * `host` is the member who answers for the target if it ends up a guest.
 */
export function termsAfterPatch(
  change: Change,
  patch: MemberPatch,
  host: Terms
): Terms {
  const { actor, target, now } = change;
  forbidFor(whyUntouchable(change));
  if (Object.keys(patch).some((field) => field !== 'allowOn')) {
    requireRight(actor, 'manageMembers', now);
  }

  const role = patch.role ?? target.role;
  const isGuest = role === 'temporary';
  const staysSameKind = isGuest === (target.role === 'temporary');
  const { mode, validFrom, allowOn } = staysSameKind
    ? target
    : ({
        mode: defaultMode(role),
        validFrom: isGuest ? new Date(now).toISOString() : null,
        allowOn: true,
      } as const);
  if (patch.allowOn !== undefined && mode !== 'whileAllowed') {
    throw new Refusal('invalid', t('invalid.noSwitch'), 'allowOn');
  }

  if (patch.allGates && patch.gateIds?.length) {
    throw new Refusal('invalid', t('invalid.allOrSomeGates'), 'gateIds');
  }
  const allGates = patch.allGates ?? (target.allGates && !patch.gateIds);
  // A gate that the host has lost since must not block an unrelated change.
  const keptGates = target.gateIds.filter(
    (id) => !isGuest || coversGate(host, id)
  );
  const terms: Terms = {
    role,
    state: nextState(change, patch),
    mode,
    validFrom,
    validUntil:
      patch.validUntil === undefined ? target.validUntil : patch.validUntil,
    allowOn: patch.allowOn ?? allowOn,
    allGates,
    gateIds: allGates ? [] : (patch.gateIds ?? keptGates),
  };
  checkTerms(terms, actor, host, now);
  return terms;
}
