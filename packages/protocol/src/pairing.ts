import { concatBytes } from '@noble/hashes/utils.js';
import { fieldReader, u16, u8 } from './bytes';
import { VERSION } from './command';
import { encodeStatus, statusOf } from './status';

const STEPS = {
  offer: { code: 0x10, requestBytes: 0, replyBytes: 51 },
  answer: { code: 0x11, requestBytes: 64, replyBytes: 32 },
};
export type PairingStep = keyof typeof STEPS;

export type PairingReply =
  | { status: 'accepted'; content: Uint8Array }
  | { status: 'locked'; secondsLeft: number }
  | { status: 'wrongCode'; triesLeft: number }
  | { status: 'claimed' | 'staleNonce' | 'malformed' };

export const encodePairingFrame = (
  step: PairingStep,
  content: Uint8Array = new Uint8Array()
) => concatBytes(u8(VERSION), u8(STEPS[step].code), content);

export function decodePairingFrame(frame: Uint8Array) {
  const step: PairingStep = frame[1] === STEPS.offer.code ? 'offer' : 'answer';
  const { code, requestBytes } = STEPS[step];
  return frame[0] === VERSION &&
    frame[1] === code &&
    frame.length === 2 + requestBytes
    ? { step, content: frame.subarray(2) }
    : null;
}

export function encodePairingReply(reply: PairingReply) {
  const status = encodeStatus(reply.status);
  switch (reply.status) {
    case 'accepted':
      return concatBytes(status, reply.content);
    case 'locked':
      return concatBytes(status, u16(reply.secondsLeft));
    case 'wrongCode':
      return concatBytes(status, u8(reply.triesLeft));
    default:
      return status;
  }
}

export function decodePairingReply(
  step: PairingStep,
  result: Uint8Array
): PairingReply {
  const status = statusOf(result);
  const content = result.subarray(1);
  const { length } = content;
  const read = fieldReader(content);
  if (status === 'accepted' && length === STEPS[step].replyBytes)
    return { status, content };
  if (status === 'locked' && length === 2)
    return { status, secondsLeft: read.uint(2) };
  if (status === 'wrongCode' && length === 1)
    return { status, triesLeft: read.uint(1) };
  if ((status === 'claimed' || status === 'staleNonce') && length === 0)
    return { status };
  return { status: 'malformed' };
}
