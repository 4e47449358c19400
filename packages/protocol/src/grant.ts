import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import { fieldReader, hmac, u32, u8 } from './bytes';

export const GRANT_BYTES = 33;
export const RIGHTS = { open: 0x01, manage: 0x02 };

const LABEL = utf8ToBytes('liftbar-credential');

/** Times are Unix seconds. */
export interface Grant {
  membershipId: string;
  keyVersion: number;
  rights: number;
  issuedAt: number;
  notBefore: number;
  expiresAt: number;
}

export const encodeGrant = (grant: Grant) =>
  concatBytes(
    hexToBytes(grant.membershipId.replaceAll('-', '')),
    u32(grant.keyVersion),
    u8(grant.rights),
    u32(grant.issuedAt),
    u32(grant.notBefore),
    u32(grant.expiresAt)
  );

export function decodeGrant(grant: Uint8Array): Grant {
  const read = fieldReader(grant);
  return {
    membershipId: [4, 2, 2, 2, 6]
      .map((length) => bytesToHex(read.bytes(length)))
      .join('-'),
    keyVersion: read.uint(4),
    rights: read.uint(1),
    issuedAt: read.uint(4),
    notBefore: read.uint(4),
    expiresAt: read.uint(4),
  };
}

export const deriveSecret = (gateKey: Uint8Array, grant: Uint8Array) =>
  hmac(gateKey, LABEL, grant);
