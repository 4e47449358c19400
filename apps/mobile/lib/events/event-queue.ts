import type { ApiClient } from '@liftbar/api-client';
import {
  EVENTS_PER_UPLOAD,
  phoneEventSchema,
  type PhoneEvent,
} from '@liftbar/types';
import { init as initCuid } from '@paralleldrive/cuid2';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '../async/turns';
import type { Phone } from '../phone';
import { STORED } from '../storage/keys';

const ORDER_DIGITS = 15;

/**
 * One storage entry for each event, so adding one costs the same however many
 * wait, and a corrupt entry loses no other.
 */
export function createEventQueue(
  phone: Phone,
  api: ApiClient,
  accountId: string
) {
  const { records } = phone;
  const prefix = STORED.events(accountId);
  const store = createStore(() => ({ waiting: 0, stalled: false }));
  const inTurn = createTurns();
  const createId = initCuid({
    random: () => phone.random(4).reduce((sum, byte) => (sum + byte) / 256, 0),
  });
  /** Oldest first. Null stands for an event that is only in storage. */
  let queue = new Map<string, PhoneEvent | null>();
  let lastOrder = 0;
  let restored = false;

  const publish = () => store.setState({ waiting: queue.size });

  async function restore() {
    if (restored) return;
    const keys = [
      ...new Set([...(await phone.keysUnder(prefix)), ...queue.keys()]),
    ].sort();
    queue = new Map(keys.map((key) => [key, queue.get(key) ?? null]));
    lastOrder =
      parseInt(keys.at(-1)?.slice(prefix.length) ?? '', 10) || lastOrder;
    restored = true;
    publish();
  }

  async function uploadBatch(keys: string[]) {
    const reads = await Promise.allSettled(
      keys.map(async (key) => ({
        key,
        event: queue.get(key) ?? (await records.read(key, phoneEventSchema)),
      }))
    );
    // An unreadable entry waits for the next pass; a corrupt one is dropped.
    const entries = reads.flatMap((read) =>
      read.status === 'fulfilled' ? [read.value] : []
    );
    const events = entries.flatMap(({ event }) => event ?? []);
    if (events.length > 0) await api.uploadEvents(events);
    for (const { key } of entries) queue.delete(key);
    publish();
    await Promise.allSettled(entries.map(({ key }) => records.remove(key)));
  }

  async function uploadAll() {
    await restore().catch(() => {});
    const keys = [...queue.keys()];
    try {
      while (keys.length > 0)
        await uploadBatch(keys.splice(0, EVENTS_PER_UPLOAD));
      store.setState({ stalled: false });
    } catch {
      for (const event of queue.values()) if (event) event.offline = true;
      store.setState({ stalled: true });
    }
  }

  let nextPass: Promise<void> | undefined;
  /** Never fails. Calls made during a pass share the one that follows it. */
  const upload = () =>
    (nextPass ??= inTurn(prefix, () => {
      nextPass = undefined;
      return uploadAll();
    }));

  return {
    store,
    upload,

    record(fields: Omit<PhoneEvent, 'id' | 'offline'>) {
      const { online } = phone.store.getState();
      const event = { ...fields, id: createId(), offline: !online };
      lastOrder = Math.max(lastOrder + 1, Math.floor(phone.now()));
      const key = `${prefix}${String(lastOrder).padStart(ORDER_DIGITS, '0')}.${event.id}`;
      queue.set(key, event);
      publish();
      // The stored copy is read only if this run of the app fails to upload it.
      records.write(key, { ...event, offline: true }).catch(() => {});
      if (online) void upload();
      else store.setState({ stalled: true });
    },
  };
}
