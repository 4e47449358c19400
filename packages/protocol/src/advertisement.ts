import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { fieldReader, u16, u8 } from './bytes';

export const GATT = {
  service: '6c620001-3f5a-4c8e-9b71-d2a40e6f85c3',
  nonce: '6c620002-3f5a-4c8e-9b71-d2a40e6f85c3',
  command: '6c620003-3f5a-4c8e-9b71-d2a40e6f85c3',
  result: '6c620004-3f5a-4c8e-9b71-d2a40e6f85c3',
};

const FIELD_BYTES = 8;
const CLAIMED_BIT = 0x01;

export interface Advertisement {
  moduleId: string;
  claimed: boolean;
}

export const encodeAdvertisement = (
  companyId: number,
  { moduleId, claimed }: Advertisement
) =>
  concatBytes(
    u16(companyId),
    hexToBytes(moduleId),
    u8(claimed ? CLAIMED_BIT : 0)
  );

/** Reads the manufacturer field, whatever its company id. */
export function decodeAdvertisement(field: Uint8Array): Advertisement | null {
  if (field.length !== FIELD_BYTES) return null;
  const read = fieldReader(field.subarray(2));
  return {
    moduleId: bytesToHex(read.bytes(5)),
    claimed: (read.uint(1) & CLAIMED_BIT) !== 0,
  };
}

export const moduleName = (moduleId: string) =>
  `Liftbar ${moduleId.slice(-4).toUpperCase()}`;
