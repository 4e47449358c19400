import { standingAt, type Standing } from '@liftbar/access';
import type { Credential, Gate } from '@liftbar/types';
import type { AccessStore } from './access-store';

export interface NoAccess {
  kind: 'noAccess';
  /** `needsRenewal`: the membership is good, but the credential ran out. */
  reason: Exclude<Standing, 'good'> | 'gateWithdrawn' | 'needsRenewal';
}

/** The credential that opens the gate right now, or why there is none. */
export function checkAccess(
  access: AccessStore,
  gate: Gate
): { kind: 'live'; credential: Credential } | NoAccess {
  const { wallet, sites } = access.store.getState();
  const now = access.now();
  const credential = wallet?.credentials.find(
    ({ gateId }) => gateId === gate.id
  );
  if (
    credential &&
    Date.parse(credential.notBefore) <= now &&
    now < Date.parse(credential.expiresAt)
  ) {
    return { kind: 'live', credential };
  }
  const site = sites?.find(({ id }) => id === gate.siteId);
  const standing = site ? standingAt(site.membership, now) : 'revoked';
  if (standing !== 'good') return { kind: 'noAccess', reason: standing };
  const isMine = site?.gates.some(({ id }) => id === gate.id);
  return {
    kind: 'noAccess',
    reason: isMine ? 'needsRenewal' : 'gateWithdrawn',
  };
}
