import { base64 } from '@scure/base';
import { toSeconds } from './bytes';
import { deriveSecret, encodeGrant, RIGHTS } from './grant';
import { sealSettings, type ModuleSettings } from './sealing';

interface IssuingGate extends Omit<ModuleSettings, 'autoCloseSec'> {
  id: string;
  autoCloseSec: number | null;
}

/** Times are Unix milliseconds. */
interface Entitlement {
  membershipId: string;
  manages: boolean;
  issuedAt: number;
  notBefore: number;
  expiresAt: number;
}

const isoOf = (seconds: number) => new Date(seconds * 1000).toISOString();

/** A credential as the API hands it to a phone. */
export function issueCredential(
  gateKey: Uint8Array,
  gate: IssuingGate,
  due: Entitlement
) {
  const { membershipId } = due;
  const { keyVersion } = gate;
  const issuedAt = toSeconds(due.issuedAt);
  const notBefore = toSeconds(due.notBefore);
  const expiresAt = toSeconds(due.expiresAt);
  const rights = RIGHTS.open | (due.manages ? RIGHTS.manage : 0);
  const grant = encodeGrant({
    membershipId,
    keyVersion,
    rights,
    issuedAt,
    notBefore,
    expiresAt,
  });
  return {
    membershipId,
    keyVersion,
    gateId: gate.id,
    grant: base64.encode(grant),
    secret: base64.encode(deriveSecret(gateKey, grant)),
    issuedAt: isoOf(issuedAt),
    notBefore: isoOf(notBefore),
    expiresAt: isoOf(expiresAt),
    ...(due.manages && {
      revision: gate.revision,
      sealedSettings: base64.encode(
        sealSettings(gateKey, { ...gate, autoCloseSec: gate.autoCloseSec ?? 0 })
      ),
    }),
  };
}
