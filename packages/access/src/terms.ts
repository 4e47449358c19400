import { t } from '@liftbar/i18n';
import { Refusal, ROLES, type NewMember, type Role } from '@liftbar/types';
import { forbidFor, outranks, requireRight, rightOver } from './rights';
import { coversGate, endOf, startOf, type Terms } from './standing';

const WINDOW_MAX_DAYS = 30;
const WINDOW_MAX_MS = WINDOW_MAX_DAYS * 24 * 60 * 60 * 1000;

/** Nobody may grant a role higher than their own. */
export const grantableRoles = (granter: Role) =>
  ROLES.filter((role) => !outranks(role, granter));

export function whyBadPeriod(
  period: Pick<Terms, 'mode' | 'validFrom' | 'validUntil'>,
  now: number
) {
  const end = endOf(period);
  if (end <= now) return t('invalid.endInPast');
  if (end <= startOf(period)) return t('invalid.endBeforeStart');
  if (period.mode !== 'window') return null;
  if (end === Infinity) return t('invalid.windowNeedsEnd');
  return end - startOf(period) > WINDOW_MAX_MS
    ? t('invalid.windowTooLong', { days: WINDOW_MAX_DAYS })
    : null;
}

/** The rules that every membership passes, however it was made or changed. */
export function checkTerms(
  terms: Terms,
  actor: Terms,
  host: Terms,
  now: number
) {
  const isGuest = terms.role === 'temporary';
  requireRight(actor, rightOver(terms.role), now);
  if (outranks(terms.role, actor.role)) forbidFor(t('refusal.roleTooHigh'));
  if (isGuest === (terms.mode === 'permanent')) {
    const reason = t(isGuest ? 'invalid.guestMode' : 'invalid.memberMode');
    throw new Refusal('invalid', reason, 'mode');
  }
  const badPeriod = whyBadPeriod(terms, now);
  if (badPeriod) throw new Refusal('invalid', badPeriod, 'validUntil');
  if (isGuest && !terms.gateIds.every((id) => coversGate(host, id))) {
    forbidFor(t('refusal.guestGates'));
  }
}

export const defaultMode = (role: Role) =>
  role === 'temporary' ? 'window' : 'permanent';

/** The terms of a new membership. Its dates must already be instants. */
export function termsOfInvitation(
  actor: Terms,
  request: Omit<NewMember, 'email'>,
  now: number
): Terms {
  const mode = request.mode ?? defaultMode(request.role);
  const terms: Terms = {
    role: request.role,
    state: 'invited',
    mode,
    validFrom:
      request.validFrom ??
      (mode === 'window' ? new Date(now).toISOString() : null),
    validUntil: request.validUntil ?? null,
    allowOn: true,
    allGates: request.gateIds === undefined,
    gateIds: request.gateIds ?? [],
  };
  checkTerms(terms, actor, actor, now);
  return terms;
}
