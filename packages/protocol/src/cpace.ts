// CPace on the setup code. An entry of its own, so the phone bundles no curves.
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  decodeFirmware,
  encodeFirmware,
  fieldReader,
  hmac,
  sameBytes,
  u8,
  type RandomBytes,
} from './bytes';

const { Point } = ristretto255;
// The library types deriveToCurve as optional for every curve; this one has it.
const hasher = ristretto255_hasher as Required<typeof ristretto255_hasher>;
const SID_BYTES = 16;
const SHARE_BYTES = 32;

export interface SetupIdentity {
  moduleId: string;
  setupCode: string;
}

const lv = (...parts: Uint8Array[]) =>
  concatBytes(...parts.flatMap((part) => [u8(part.length), part]));

const transcriptOf = (share: Uint8Array) => lv(share, new Uint8Array());

function newShare(
  { moduleId, setupCode }: SetupIdentity,
  sid: Uint8Array,
  random: RandomBytes
) {
  const digest = sha512(
    lv(
      utf8ToBytes('CPaceRistretto255'),
      utf8ToBytes(setupCode),
      new Uint8Array(100),
      concatBytes(utf8ToBytes('liftbar'), hexToBytes(moduleId)),
      sid
    )
  );
  // 64 bytes, so that the reduction leaves no measurable bias.
  const scalar = Point.Fn.create(bytesToNumberLE(random(64)));
  const share = hasher.deriveToCurve(digest).multiply(scalar).toBytes();
  return { scalar, share };
}

/** Null for a share that does not decode or that forces the identity. */
function sharedPoint(scalar: bigint, peerShare: Uint8Array) {
  try {
    const point = Point.fromBytes(peerShare).multiply(scalar);
    return point.is0() ? null : point.toBytes();
  } catch {
    return null;
  }
}

function sessionKeys(
  sid: Uint8Array,
  point: Uint8Array,
  moduleShare: Uint8Array,
  serverShare: Uint8Array
) {
  const isk = sha512(
    concatBytes(
      lv(utf8ToBytes('CPaceRistretto255_ISK'), sid, point),
      transcriptOf(moduleShare),
      transcriptOf(serverShare)
    )
  );
  const macKey = sha512(concatBytes(utf8ToBytes('CPaceMac'), sid, isk));
  return {
    proof: hmac(macKey, transcriptOf(moduleShare)),
    answer: concatBytes(serverShare, hmac(macKey, transcriptOf(serverShare))),
    gateKey: hmac(isk, utf8ToBytes('liftbar-gate-key')),
  };
}

/** The module's side. `accept` gives null for an answer with a wrong code. */
export function makeOffer(
  identity: SetupIdentity,
  firmware: string,
  random: RandomBytes
) {
  const sid = random(SID_BYTES);
  const { scalar, share } = newShare(identity, sid, random);
  return {
    offer: concatBytes(sid, share, encodeFirmware(firmware)),
    accept(answer: Uint8Array) {
      const serverShare = answer.subarray(0, SHARE_BYTES);
      const point = sharedPoint(scalar, serverShare);
      const keys = point && sessionKeys(sid, point, share, serverShare);
      return keys && sameBytes(answer, keys.answer) ? keys : null;
    },
  };
}

/** The server's side: the answer to relay, and the proof to expect back. */
export function answerOffer(
  identity: SetupIdentity,
  offer: Uint8Array,
  random: RandomBytes
) {
  const read = fieldReader(offer);
  const sid = read.bytes(SID_BYTES);
  const moduleShare = read.bytes(SHARE_BYTES);
  const { scalar, share } = newShare(identity, sid, random);
  const point = sharedPoint(scalar, moduleShare);
  return (
    point && {
      ...sessionKeys(sid, point, moduleShare, share),
      firmware: decodeFirmware(read.bytes(3)),
    }
  );
}
