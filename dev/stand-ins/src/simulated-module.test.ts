import { encodeCommand, statusOf } from '@liftbar/protocol';
import vectors from '@liftbar/protocol/vectors.json';
import { hex } from '@scure/base';
import fc from 'fast-check';
import { SimulatedModule } from './simulated-module';

const { pairing, steps, credentials, settings } = vectors;

function bench(startSeconds, flash) {
  const world = { ms: startSeconds * 1000, nonce: pairing.sid };
  const unit = new SimulatedModule({
    ...vectors.module,
    flash,
    now: () => world.ms,
    random: (length) => hex.decode(length === 16 ? world.nonce : pairing.ya),
  });
  return { world, unit };
}

describe('the vectors, in order', () => {
  const { world, unit } = bench(vectors.module.clockAtStartUp);
  let link;
  test.each([...pairing.steps, ...steps])('$status: $note', (step) => {
    world.ms += step.wait * 1000;
    link = unit.connect() ?? link;
    if (step.nonce) {
      world.nonce = step.nonce;
      link.readNonce();
    }
    link.writeFrame(hex.decode(step.frame));
    expect(hex.encode(link.readResult())).toBe(step.result);
    expect(unit.pulses).toHaveLength(step.pulses ?? 0);
  });
});

describe('with a pending key', () => {
  const open = hex.decode(steps[1].frame);
  let world, unit, link;
  const send = (frame) => {
    link.writeFrame(frame);
    return statusOf(link.readResult());
  };
  beforeEach(() => {
    ({ world, unit } = bench(steps[1].built.timestamp, {
      gateKey: pairing.gateKey,
    }));
    world.nonce = steps[1].nonce;
    link = unit.connect();
    link.readNonce();
  });

  test('the first signed frame makes the module claimed', () => {
    expect(unit.flash.claimed).toBe(false);
    expect(send(open)).toBe('accepted');
    link.close();
    expect(hex.encode(unit.advertise())).toBe(
      vectors.module.manufacturerField.claimed
    );
  });

  test.each([
    ['after 10 s', () => (world.ms += 10_000)],
    ['after any other frame', () => send(Uint8Array.of(9))],
    [
      'after a disconnect',
      () => {
        link.close();
        link = unit.connect();
      },
    ],
  ])('staleNonce: %s', (_, spoil) => {
    spoil();
    expect(send(open)).toBe('staleNonce');
  });

  test('malformed: a bar count that does not fit the length', () => {
    const payload = hex.decode(settings.first.sealed).fill(1, 16, 17);
    const command = {
      cmd: 'configure',
      grant: hex.decode(credentials.manager.grant),
      timestamp: steps[1].built.timestamp,
      nonce: hex.decode(world.nonce),
      tapId: new Uint8Array(8),
      payload,
    };
    expect(
      send(encodeCommand(command, hex.decode(credentials.manager.secret)))
    ).toBe('malformed');
  });

  test('a tap is remembered across a restart', () => {
    send(open);
    unit.restart();
    link = unit.connect();
    link.readNonce();
    expect(send(open)).toBe('accepted');
    expect(unit.pulses).toHaveLength(1);
  });

  test('one phone at a time, until it has idled for 5 s, or 15 s with a nonce', () => {
    world.ms += 14_999;
    expect([unit.connect(), unit.advertise()]).toEqual([null, null]);
    send(open);
    world.ms += 5_000;
    expect(() => link.readResult()).toThrow('dropped');
    expect(unit.connect()).not.toBeNull();
  });

  test('random frames get a bare refusal', () => {
    fc.assert(
      fc.property(
        fc.nat(5),
        fc.uint8Array({ maxLength: 510, size: 'max' }),
        (cmd, rest) => {
          link.readNonce();
          expect(send(Uint8Array.of(1, cmd, ...rest))).toMatch(
            /malformed|staleNonce/
          );
        }
      ),
      { seed: 3, numRuns: 1000 }
    );
  });
});
