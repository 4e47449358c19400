import { hexToBytes as bytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import vectors from '../vectors.json';
import * as protocol from '.';

const open = vectors.steps[1];
const frame = bytes(open.frame);
const secret = bytes(vectors.credentials.user.secret);

const everyBitFlip = (source) =>
  Array.from({ length: source.length * 8 }, (_, bit) =>
    source.map((byte, at) => (at === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte))
  );

test('random bytes crash no parser and never read as accepted', () => {
  const noise = fc
    .tuple(
      fc.constantFrom([], [0], [1, 1], [1, 2], [1, 3], [1, 0x11]),
      fc.oneof(fc.nat(520), fc.constantFrom(0, 8, 27, 64, 93, 129, 142))
    )
    .chain(([head, length]) =>
      fc
        .uint8Array({ minLength: length, maxLength: length })
        .map((rest) => Uint8Array.of(...head, ...rest))
    );
  fc.assert(
    fc.property(noise, (input) => {
      protocol.decodeAdvertisement(input);
      protocol.decodeCommand(input);
      protocol.decodePairingFrame(input);
      protocol.decodePairingReply('offer', input);
      expect(protocol.unsealSettings(secret, input)).toBeNull();
      expect(protocol.isSignedWith(input, secret)).toBe(false);
      expect(protocol.decodeResult(input, frame, secret).status).not.toBe(
        'accepted'
      );
    }),
    { seed: 7, numRuns: 1500 }
  );
});

test('every bit of a frame and of a result is signed', () => {
  expect(
    everyBitFlip(frame).some((bad) => protocol.isSignedWith(bad, secret))
  ).toBe(false);
  for (const bad of everyBitFlip(bytes(open.result))) {
    expect(protocol.decodeResult(bad, frame, secret).status).toBe('unverified');
  }
});

test('the answer to an earlier frame does not count for this one', () => {
  const later = bytes(vectors.steps[2].frame);
  expect(protocol.decodeResult(bytes(open.result), later, secret).status).toBe(
    'unverified'
  );
});
