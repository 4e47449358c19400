import { RadioError, TAP_ID_BYTES, type GateLink } from '@liftbar/protocol';
import type { Gate } from '@liftbar/types';
import { checkAccess } from '../credentials/check';
import { logConfigure } from '../events/log';
import type { Services } from '../session/services';
import { handshake, type Tap } from './handshake';
import type { Answer, Outcome } from './outcome';

interface Options {
  tapId?: Uint8Array;
  syncClock?: boolean;
  onConnected?: () => void;
}

/** "What the phone does" in docs/protocol.md, for any command. */
export async function sendCommand(
  services: Services,
  gate: Gate,
  cmd: 'open' | 'configure' | 'reset',
  options: Options = {}
): Promise<Outcome> {
  const { phone, access } = services;
  const tap: Tap = {
    gate,
    id: options.tapId ?? phone.random(TAP_ID_BYTES),
    madeAt: phone.now(),
  };
  const check = () => checkAccess(access, gate);
  const refreshIfOnline = async () =>
    phone.store.getState().online && access.refresh();
  let unansweredFrames = 0;

  // Without the server's time the command may still pass, by the catch-up rule.
  const trySyncClock = (link: GateLink) =>
    handshake(services, link, tap, 'syncClock').catch((error: unknown) => {
      if (error instanceof RadioError) throw error;
    });

  function holdsNewerSettings(revision: number) {
    const held = check();
    return held.kind === 'live' && revision < (held.credential.revision ?? 0);
  }

  const visit = (syncClock?: boolean): Promise<Answer> =>
    phone.visit(gate.moduleId, async (link, afterwards) => {
      options.onConnected?.();
      if (syncClock) await trySyncClock(link);
      const answer = await handshake(
        services,
        link,
        tap,
        cmd,
        () => (unansweredFrames += 1)
      );
      if ('report' in answer && answer.report) unansweredFrames -= 1;
      if (answer.kind !== 'accepted') return answer;
      if (cmd === 'configure') logConfigure(services, gate, answer);
      if (cmd === 'open' && holdsNewerSettings(answer.report.revision)) {
        afterwards(async () =>
          logConfigure(
            services,
            gate,
            await handshake(services, link, tap, 'configure')
          )
        );
      }
      return answer;
    });

  async function send(): Promise<Answer> {
    // Secure storage may have been locked when the app started.
    if (!access.store.getState().wallet) await access.restore();
    if (check().kind !== 'live') await refreshIfOnline();
    const checked = check();
    if (checked.kind === 'noAccess') return checked;

    const answer = await visit(options.syncClock);
    if (answer.kind !== 'refused') return answer;
    const curable =
      answer.status === 'clockSkew' || answer.status === 'revoked';
    const cured =
      curable && (await refreshIfOnline()) && check().kind === 'live';
    return cured ? visit(answer.status === 'clockSkew') : answer;
  }

  const answer = await send();
  const inDoubt = answer.kind !== 'accepted' && unansweredFrames > 0;
  return inDoubt && answer.kind !== 'refused'
    ? { kind: 'unknown', inDoubt }
    : { ...answer, inDoubt };
}
