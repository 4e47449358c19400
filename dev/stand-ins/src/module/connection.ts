import {
  decodeCommand,
  decodePairingFrame,
  encodePairingReply,
  encodeStatus,
  NONCE_BYTES,
  RadioError,
} from '@liftbar/protocol';
import type { SimulatedModule } from '../simulated-module';
import { answerCommand } from './commands';
import { startPairingDesk } from './pairing';

const NONCE_LIFE_MS = 10_000;
const IDLE_MS = 5_000;
const IDLE_WHILE_UNSPENT_MS = 15_000;

export type ModuleConnection = ReturnType<typeof acceptConnection>;

/** The three GATT characteristics, as one connected phone sees them. */
export function acceptConnection(unit: SimulatedModule) {
  const pairing = startPairingDesk(unit);
  let nonce: { bytes: Uint8Array; madeAt: number } | undefined;
  let result: Uint8Array = new Uint8Array();
  let usedAt = unit.now();
  let closed = false;

  const isOpen = (): boolean =>
    !closed &&
    unit.now() - usedAt <
      (nonce || pairing.hasOffer() ? IDLE_WHILE_UNSPENT_MS : IDLE_MS);

  function touch() {
    if (!isOpen()) throw new RadioError('dropped');
    usedAt = unit.now();
  }

  function answer(frame: Uint8Array) {
    const live =
      nonce && usedAt - nonce.madeAt < NONCE_LIFE_MS ? nonce.bytes : undefined;
    nonce = undefined;
    const request = decodePairingFrame(frame);
    if (request)
      return encodePairingReply(pairing.answer(request.step, request.content));
    const command = decodeCommand(frame);
    return command
      ? answerCommand(unit, command, frame, live)
      : encodeStatus('malformed');
  }

  return {
    isOpen,
    readNonce(): Uint8Array {
      touch();
      nonce = { bytes: unit.random(NONCE_BYTES), madeAt: usedAt };
      return nonce.bytes;
    },
    writeFrame(frame: Uint8Array): void {
      touch();
      unit.framesReceived += 1;
      result = answer(frame);
    },
    readResult(): Uint8Array {
      touch();
      return result;
    },
    close(): void {
      closed = true;
    },
  };
}
