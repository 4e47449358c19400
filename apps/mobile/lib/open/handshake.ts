import {
  decodeResult,
  encodeCommand,
  toSeconds,
  type CommandName,
  type GateLink,
} from '@liftbar/protocol';
import type { Gate } from '@liftbar/types';
import { base64 } from '@scure/base';
import { checkAccess } from '../credentials/check';
import type { Services } from '../session/services';
import type { Answer } from './outcome';

// A phone that is pocketed mid-tap must not open the gate when it wakes up.
const TAP_LIFE_MS = 60_000;

export interface Tap {
  gate: Gate;
  id: Uint8Array;
  /** By the phone's own clock. */
  madeAt: number;
}

/** Reads the nonce, writes one signed command and reads its result. */
export async function handshake(
  { phone, api, access }: Services,
  link: GateLink,
  tap: Tap,
  cmd: CommandName,
  onWrite?: () => void
): Promise<Answer> {
  const nonce = await link.readNonce();
  const time =
    cmd === 'syncClock'
      ? await api.sealTime(tap.gate.id, { nonce: base64.encode(nonce) })
      : undefined;

  if (phone.now() - tap.madeAt > TAP_LIFE_MS)
    return { kind: 'radio', fault: 'timeout' };
  const checked = checkAccess(access, tap.gate);
  if (checked.kind === 'noAccess') return checked;
  const { credential } = checked;
  const payload =
    cmd === 'configure' ? credential.sealedSettings : time?.sealedTime;
  const secret = base64.decode(credential.secret);
  const frame = encodeCommand(
    {
      cmd,
      grant: base64.decode(credential.grant),
      timestamp: toSeconds(access.now()),
      nonce,
      tapId: tap.id,
      payload: base64.decode(payload ?? ''),
    },
    secret
  );

  onWrite?.();
  await link.writeFrame(frame);
  const { status, report } = decodeResult(
    await link.readResult(),
    frame,
    secret
  );
  return status === 'accepted' && report
    ? { kind: 'accepted', report }
    : { kind: 'refused', status, report };
}
