import type { Membership } from '@liftbar/types';
import { endOf, standingAt, startOf, type Terms } from './standing';

export const CREDENTIAL_LIFE_MS = 24 * 60 * 60 * 1000;

/**
 * When a credential issued now would work, or null when none is due. A window
 * that starts within a day gets one, so that a guest can arrive with no signal.
 */
export function credentialWindow(terms: Terms, now: number) {
  const standing = standingAt(terms, now);
  if (standing !== 'good' && standing !== 'notStarted') return null;
  const notBefore = Math.max(startOf(terms), now);
  const expiresAt = Math.min(endOf(terms), now + CREDENTIAL_LIFE_MS);
  return notBefore < expiresAt ? { notBefore, expiresAt } : null;
}

export const heldUntil = ({
  offlineUntil,
}: Pick<Membership, 'offlineUntil'>) =>
  offlineUntil ? Date.parse(offlineUntil) : -Infinity;

/**
 * Until when the member's phone may open offline if they lose access now. It
 * allows for a refresh that their phone made after `member` was loaded.
 */
export function mayOpenOfflineUntil(member: Membership, now: number) {
  const fresh = member.accountId ? credentialWindow(member, now) : null;
  const until = Math.min(
    Math.max(heldUntil(member), fresh?.expiresAt ?? -Infinity),
    now + CREDENTIAL_LIFE_MS
  );
  return until > now ? until : null;
}
