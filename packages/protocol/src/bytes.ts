import { hmac as nobleHmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

export type RandomBytes = (length: number) => Uint8Array;

export const MAC_BYTES = 32;

export const toSeconds = (milliseconds: number) =>
  Math.floor(milliseconds / 1000);

export const u8 = (value: number) => Uint8Array.of(value);
export const u16 = (value: number) => Uint8Array.of(value >>> 8, value);
export const u32 = (value: number) =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

export const hmac = (key: Uint8Array, ...parts: Uint8Array[]): Uint8Array =>
  nobleHmac(sha256, key, concatBytes(...parts));

/** Takes the same time wherever the two differ. */
export const sameBytes = (a: Uint8Array, b: Uint8Array) =>
  a.length === b.length &&
  a.reduce((difference, byte, at) => difference | (byte ^ (b[at] ?? 0)), 0) ===
    0;

/** Reads big-endian fields in order. Callers check the length first. */
export function fieldReader(source: Uint8Array) {
  let offset = 0;
  const bytes = (length: number) => source.subarray(offset, (offset += length));
  const uint = (length: number) =>
    bytes(length).reduce((value, byte) => value * 256 + byte, 0);
  return { bytes, uint };
}

export const encodeFirmware = (version: string) =>
  Uint8Array.from(version.split('.'), Number);
export const decodeFirmware = (bytes: Uint8Array) => bytes.join('.');
