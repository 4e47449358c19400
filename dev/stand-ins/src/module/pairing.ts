import type { PairingReply, PairingStep } from '@liftbar/protocol';
import { makeOffer } from '@liftbar/protocol/cpace';
import { hex } from '@scure/base';
import type { SimulatedModule } from '../simulated-module';

const TRIES = 5;
const LOCK_SECONDS = 600;

/** The pairing state of one connection. */
export function startPairingDesk(unit: SimulatedModule) {
  const { flash } = unit;
  let unspent: ReturnType<typeof makeOffer> | undefined;

  function countWrongCode(): PairingReply {
    flash.wrongCodes += 1;
    if (flash.wrongCodes < TRIES)
      return { status: 'wrongCode', triesLeft: TRIES - flash.wrongCodes };
    flash.wrongCodes = 0;
    flash.lockedUntil = unit.clock.source() + LOCK_SECONDS;
    return { status: 'locked', secondsLeft: LOCK_SECONDS };
  }

  function answer(step: PairingStep, content: Uint8Array): PairingReply {
    if (flash.claimed) return { status: 'claimed' };
    const secondsLeft = flash.lockedUntil - unit.clock.source();
    if (secondsLeft > 0) return { status: 'locked', secondsLeft };
    if (step === 'offer') {
      unspent = makeOffer(unit, unit.firmware, unit.random);
      return { status: 'accepted', content: unspent.offer };
    }
    if (!unspent) return { status: 'staleNonce' };
    const keys = unspent.accept(content);
    unspent = undefined;
    if (!keys) return countWrongCode();
    flash.wrongCodes = 0;
    flash.gateKey = hex.encode(keys.gateKey);
    return { status: 'accepted', content: keys.proof };
  }

  return { answer, hasOffer: () => unspent !== undefined };
}
