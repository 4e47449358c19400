import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import { fieldReader, hmac, MAC_BYTES, sameBytes, u16, u32, u8 } from './bytes';

export const MAX_BARS = 46;
export const SEALED_TIME_BYTES = 4 + MAC_BYTES;

const SETTINGS_LABEL = utf8ToBytes('liftbar-settings');
const TIME_LABEL = utf8ToBytes('liftbar-time');
const COUNT_OFFSET = 16;
const BAR_BYTES = 8;

export interface ModuleSettings {
  revision: number;
  keyVersion: number;
  minKeyVersion: number;
  pulseMs: number;
  /** 0 means off. */
  autoCloseSec: number;
  /** Only the first 8 hex digits of a membership id reach the module. */
  bars: { membershipId: string; keyVersion: number }[];
}

const seal = (gateKey: Uint8Array, context: Uint8Array, content: Uint8Array) =>
  concatBytes(content, hmac(gateKey, context, content));

function unseal(gateKey: Uint8Array, context: Uint8Array, sealed: Uint8Array) {
  const content = sealed.subarray(0, -MAC_BYTES);
  return sameBytes(sealed, seal(gateKey, context, content))
    ? fieldReader(content)
    : null;
}

export const sealSettings = (gateKey: Uint8Array, settings: ModuleSettings) =>
  seal(
    gateKey,
    SETTINGS_LABEL,
    concatBytes(
      u32(settings.revision),
      u32(settings.keyVersion),
      u32(settings.minKeyVersion),
      u16(settings.pulseMs),
      u16(settings.autoCloseSec),
      u8(settings.bars.length),
      ...settings.bars.flatMap((bar) => [
        hexToBytes(bar.membershipId.slice(0, 8)),
        u32(bar.keyVersion),
      ])
    )
  );

export function fitsSealedSettings(payload: Uint8Array) {
  const count = payload[COUNT_OFFSET] ?? Infinity;
  return (
    count <= MAX_BARS &&
    payload.length === COUNT_OFFSET + 1 + count * BAR_BYTES + MAC_BYTES
  );
}

export function unsealSettings(
  gateKey: Uint8Array,
  sealed: Uint8Array
): ModuleSettings | null {
  const read = unseal(gateKey, SETTINGS_LABEL, sealed);
  return (
    read && {
      revision: read.uint(4),
      keyVersion: read.uint(4),
      minKeyVersion: read.uint(4),
      pulseMs: read.uint(2),
      autoCloseSec: read.uint(2),
      bars: Array.from({ length: read.uint(1) }, () => ({
        membershipId: bytesToHex(read.bytes(4)),
        keyVersion: read.uint(4),
      })),
    }
  );
}

export const sealTime = (
  gateKey: Uint8Array,
  nonce: Uint8Array,
  time: number
) => seal(gateKey, concatBytes(TIME_LABEL, nonce), u32(time));

export const unsealTime = (
  gateKey: Uint8Array,
  nonce: Uint8Array,
  sealed: Uint8Array
) => unseal(gateKey, concatBytes(TIME_LABEL, nonce), sealed)?.uint(4) ?? null;
