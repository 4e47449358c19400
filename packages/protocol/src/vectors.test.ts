import { bytesToHex as hex, hexToBytes as bytes } from '@noble/hashes/utils.js';
import vectors from '../vectors.json';
import { answerOffer, makeOffer } from './cpace';
import * as protocol from '.';

const { pairing, module: unit } = vectors;
const gateKey = bytes(pairing.gateKey);
const scripted = (scalar) => (length) =>
  bytes(length === 16 ? pairing.sid : scalar);

test.each(Object.entries(vectors.credentials))(
  'credential: %s',
  (_, { grant, secret, ...fields }) => {
    expect(hex(protocol.encodeGrant(fields))).toBe(grant);
    expect(protocol.decodeGrant(bytes(grant))).toEqual(fields);
    expect(hex(protocol.deriveSecret(gateKey, bytes(grant)))).toBe(secret);
  }
);

test.each(Object.entries(vectors.settings))(
  'settings: %s',
  (_, { sealed, ...fields }) => {
    expect(hex(protocol.sealSettings(gateKey, fields))).toBe(sealed);
    const opened = protocol.unsealSettings(gateKey, bytes(sealed));
    expect(hex(protocol.sealSettings(gateKey, opened))).toBe(sealed);
    expect(
      protocol.unsealSettings(new Uint8Array(32), bytes(sealed))
    ).toBeNull();
  }
);

test.each(vectors.steps.filter((step) => step.built))(
  'frame and result: $note',
  ({ built, nonce, frame, result, status }) => {
    const credential = vectors.credentials[built.credential];
    const secret = bytes(credential.secret);
    const command = {
      cmd: built.cmd,
      grant: bytes(credential.grant),
      timestamp: built.timestamp,
      nonce: bytes(nonce),
      tapId: bytes(built.tapId),
      payload: bytes(built.payload ?? ''),
    };
    expect(hex(protocol.encodeCommand(command, secret))).toBe(frame);
    expect(protocol.decodeCommand(bytes(frame))).toEqual(command);
    expect(
      protocol.decodeResult(bytes(result), bytes(frame), secret).status
    ).toBe(status);
  }
);

test('both sides of a pairing reach the gate key', () => {
  const onModule = makeOffer(unit, unit.firmware, scripted(pairing.ya));
  expect(hex(onModule.offer)).toBe(pairing.offer);
  const onServer = answerOffer(unit, onModule.offer, scripted(pairing.yb));
  expect(hex(onServer.answer)).toBe(pairing.answer);
  for (const keys of [onServer, onModule.accept(onServer.answer)]) {
    expect(hex(keys.proof)).toBe(pairing.proof);
    expect(hex(keys.gateKey)).toBe(pairing.gateKey);
  }
});

test.each(['00', 'ff'])(
  'a share of %s bytes fails like a wrong code',
  (byte) => {
    const random = scripted(pairing.ya);
    expect(
      makeOffer(unit, '1.0.0', random).accept(bytes(byte.repeat(64)))
    ).toBeNull();
    expect(answerOffer(unit, bytes(byte.repeat(51)), random)).toBeNull();
  }
);

test.each(pairing.steps)(
  'pairing step %#: $note',
  ({ frame, result, status }) => {
    const { step, content } = protocol.decodePairingFrame(bytes(frame));
    expect(hex(protocol.encodePairingFrame(step, content))).toBe(frame);
    const reply = protocol.decodePairingReply(step, bytes(result));
    expect(reply.status).toBe(status);
    expect(hex(protocol.encodePairingReply(reply))).toBe(result);
  }
);

test.each(Object.entries(unit.manufacturerField))(
  'advertisement: %s',
  (state, field) => {
    const advertisement = {
      moduleId: unit.moduleId,
      claimed: state === 'claimed',
    };
    expect(protocol.decodeAdvertisement(bytes(field))).toEqual(advertisement);
    expect(hex(protocol.encodeAdvertisement(0xffff, advertisement))).toBe(
      field
    );
    expect(protocol.moduleName(unit.moduleId)).toBe(unit.name);
  }
);
