import { NoConnectionError } from '@liftbar/api-client';
import {
  decodePairingReply,
  encodePairingFrame,
  type GateLink,
  type PairingReply,
  type PairingStep,
} from '@liftbar/protocol';
import type { Gate, PairingRequest } from '@liftbar/types';
import { base64 } from '@scure/base';
import { sendCommand } from '../open/send-command';
import type { RadioFailure } from '../radio/links';
import type { Services } from '../session/services';

export type PairingOutcome =
  | { kind: 'paired'; gate: Gate }
  | { kind: 'refused'; reply: Exclude<PairingReply, { status: 'accepted' }> }
  | RadioFailure;

async function relay(link: GateLink, step: PairingStep, content?: Uint8Array) {
  await link.writeFrame(encodePairingFrame(step, content));
  return decodePairingReply(step, await link.readResult());
}

/** The phone only relays. A refusal by the server is thrown. */
export async function pairGate(
  services: Services,
  request: Omit<PairingRequest, 'offer'>
): Promise<PairingOutcome> {
  const { phone, api, access, removals } = services;
  // This very module may still be on the server's books.
  await removals.finish();

  const proven = await phone.visit(request.moduleId, async (link) => {
    const offer = await relay(link, 'offer');
    if (offer.status !== 'accepted')
      return { kind: 'refused', reply: offer } as const;
    const { pairingId, answer } = await api.startPairing({
      ...request,
      offer: base64.encode(offer.content),
    });
    const proof = await relay(link, 'answer', base64.decode(answer));
    if (proof.status !== 'accepted')
      return { kind: 'refused', reply: proof } as const;
    return {
      kind: 'proven',
      step4: { pairingId, proof: base64.encode(proof.content) },
    } as const;
  });
  if (proven.kind !== 'proven') return proven;

  // Step 4 is safe to repeat, and only its answer may have been lost.
  const gate = await api.finishPairing(proven.step4).catch((error: unknown) => {
    if (error instanceof NoConnectionError)
      return api.finishPairing(proven.step4);
    throw error;
  });
  await access.refresh();
  // Whatever becomes of step 5, the first Open finishes it.
  await sendCommand(services, gate, 'configure', { syncClock: true });
  return { kind: 'paired', gate };
}
