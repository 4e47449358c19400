import {
  RadioError,
  type GateTransport,
  type RadioFault,
  type Sighting,
} from '@liftbar/protocol';
import { useSwitches } from './switches';

const SCAN_EVERY_MS = 300;
const phoneId = crypto.randomUUID();

const isInRange = (deviceId: string) =>
  !useSwitches.getState().outOfRange.includes(deviceId);

async function send(
  deviceId: string,
  step: string,
  content: Iterable<number> = []
) {
  const answer: number[] | { fault: RadioFault } = await fetch(
    `/dev/radio/${phoneId}/${deviceId}/${step}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify([...content]),
    }
  )
    .then((response) => response.json())
    .catch(() => ({ fault: 'dropped' }));
  if ('fault' in answer) throw new RadioError(answer.fault);
  return Uint8Array.from(answer);
}

/** Reaches the simulated modules in the dev process. */
export const radio: GateTransport = {
  scan(onSighting) {
    const stopped = new AbortController();
    async function look() {
      const seen: Sighting[] = await fetch('/dev/radio/sightings', {
        signal: stopped.signal,
      })
        .then((response) => response.json())
        .catch(() => []);
      for (const sighting of seen)
        if (isInRange(sighting.deviceId)) onSighting(sighting);
    }
    const timer = setInterval(look, SCAN_EVERY_MS);
    void look();
    return () => {
      clearInterval(timer);
      stopped.abort();
    };
  },

  async connect(deviceId) {
    if (!isInRange(deviceId)) await new Promise(() => {});
    await send(deviceId, 'connect');
    return {
      readNonce: () => send(deviceId, 'nonce'),
      readResult: () => send(deviceId, 'result'),
      async writeFrame(frame) {
        await send(deviceId, 'write', frame);
        // The worst moment: the module has acted, and the phone cannot know.
        if (!useSwitches.getState().dropNextLink) return;
        useSwitches.setState({ dropNextLink: false });
        throw new RadioError('dropped');
      },
    };
  },

  disconnect: async (deviceId) =>
    void (await send(deviceId, 'disconnect').catch(() => {})),
};
