import { TAP_ID_BYTES } from '@liftbar/protocol';
import type { Gate } from '@liftbar/types';
import { createStore } from 'zustand/vanilla';
import { logOpen } from '../events/log';
import type { Services } from '../session/services';
import { sendCommand } from './send-command';

const DOUBT_MS = 15_000;
// An open can be over before the second half of a double tap lands.
const DOUBLE_TAP_MS = 1_000;

type Progress = 'connecting' | 'opening' | undefined;

export function createOpener(services: Services) {
  const { phone } = services;
  /** By gate id. */
  const progress = createStore<Record<string, Progress>>(() => ({}));
  const doubts = new Map<string, { tapId: Uint8Array; at: number }>();

  const lastOpenedAt = new Map<string, number>();
  const isWithin = (ms: number, at = -Infinity) =>
    Math.abs(phone.now() - at) <= ms;

  /** Repeating a tap that is in doubt must not pulse the relay again. */
  function tapIdFor(gate: Gate) {
    const doubt = doubts.get(gate.id);
    return doubt && isWithin(DOUBT_MS, doubt.at)
      ? doubt.tapId
      : phone.random(TAP_ID_BYTES);
  }

  /** Null for a tap on a gate that is already being opened. */
  async function open(gate: Gate) {
    if (
      progress.getState()[gate.id] ||
      isWithin(DOUBLE_TAP_MS, lastOpenedAt.get(gate.id))
    )
      return null;
    const tappedAt = phone.now();
    const show = (step: Progress) => progress.setState({ [gate.id]: step });
    show('connecting');
    try {
      const tapId = tapIdFor(gate);
      const outcome = await sendCommand(services, gate, 'open', {
        tapId,
        onConnected: () => show('opening'),
      });
      if (outcome.inDoubt) doubts.set(gate.id, { tapId, at: phone.now() });
      if (outcome.kind === 'accepted') {
        doubts.delete(gate.id);
        lastOpenedAt.set(gate.id, tappedAt);
      }
      logOpen(services, gate, outcome);
      return outcome;
    } finally {
      show(undefined);
    }
  }

  return { progress, open };
}
