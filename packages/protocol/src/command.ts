import { concatBytes } from '@noble/hashes/utils.js';
import { fieldReader, hmac, MAC_BYTES, sameBytes, u32, u8 } from './bytes';
import { GRANT_BYTES } from './grant';
import { fitsSealedSettings, SEALED_TIME_BYTES } from './sealing';

export const VERSION = 0x01;
export const NONCE_BYTES = 16;
export const TAP_ID_BYTES = 8;

const HEAD_BYTES = 2 + GRANT_BYTES + 4 + NONCE_BYTES + TAP_ID_BYTES;

/** A cmd byte is the position in this list, from 1. */
const COMMAND_NAMES = ['open', 'configure', 'syncClock', 'reset'] as const;
export type CommandName = (typeof COMMAND_NAMES)[number];

export interface Command {
  cmd: CommandName;
  grant: Uint8Array;
  timestamp: number;
  nonce: Uint8Array;
  tapId: Uint8Array;
  payload: Uint8Array;
}

export function encodeCommand(command: Command, secret: Uint8Array) {
  const body = concatBytes(
    u8(VERSION),
    u8(COMMAND_NAMES.indexOf(command.cmd) + 1),
    command.grant,
    u32(command.timestamp),
    command.nonce,
    command.tapId,
    command.payload
  );
  return concatBytes(body, hmac(secret, body));
}

function payloadFits({ cmd, payload }: Command) {
  if (cmd === 'configure') return fitsSealedSettings(payload);
  return payload.length === (cmd === 'syncClock' ? SEALED_TIME_BYTES : 0);
}

/** Null when the frame is malformed. Says nothing about its signature. */
export function decodeCommand(frame: Uint8Array): Command | null {
  const payloadBytes = frame.length - HEAD_BYTES - MAC_BYTES;
  const read = fieldReader(frame);
  if (payloadBytes < 0 || read.uint(1) !== VERSION) return null;
  const cmd = COMMAND_NAMES[read.uint(1) - 1];
  if (!cmd) return null;
  const command = {
    cmd,
    grant: read.bytes(GRANT_BYTES),
    timestamp: read.uint(4),
    nonce: read.bytes(NONCE_BYTES),
    tapId: read.bytes(TAP_ID_BYTES),
    payload: read.bytes(payloadBytes),
  };
  return payloadFits(command) ? command : null;
}

export const macOf = (frame: Uint8Array) => frame.subarray(-MAC_BYTES);

export const isSignedWith = (frame: Uint8Array, secret: Uint8Array) =>
  sameBytes(macOf(frame), hmac(secret, frame.subarray(0, -MAC_BYTES)));
