import type { KeyValueStore } from '../ports';

const CHUNK_LENGTH = 1800;
const SLOTS = ['a', 'b'];

/**
 * Long values in a store that takes only short ones. A new value fills the
 * spare slot and then takes over, so a kill halfway leaves the old one whole.
 */
export function chunkedStore(store: KeyValueStore): KeyValueStore {
  const chunkKey = (key: string, slot: string, index: number) =>
    `${key}.${slot}.${index}`;

  async function readPointer(key: string) {
    const [, slot, count] =
      (await store.get(key))?.match(/^([ab]):(\d{1,4})$/) ?? [];
    return slot ? { slot, count: Number(count) } : null;
  }

  // Keys cannot be listed, so chunks go from the last: what is left has no gap.
  async function clear(key: string, slot: string) {
    let count = 0;
    while ((await store.get(chunkKey(key, slot, count))) !== null) count += 1;
    while (count > 0) await store.remove(chunkKey(key, slot, --count));
  }

  return {
    async get(key) {
      const pointer = await readPointer(key);
      if (!pointer) return null;
      const reads = Array.from({ length: pointer.count }, (_, index) =>
        store.get(chunkKey(key, pointer.slot, index))
      );
      return (await Promise.all(reads)).join('');
    },

    async set(key, value) {
      const old = await readPointer(key).catch(() => null);
      const slot = old?.slot === 'a' ? 'b' : 'a';
      const count = Math.ceil(value.length / CHUNK_LENGTH);
      for (let index = 0; index < count; index += 1) {
        const start = index * CHUNK_LENGTH;
        await store.set(
          chunkKey(key, slot, index),
          value.slice(start, start + CHUNK_LENGTH)
        );
      }
      await store.set(key, `${slot}:${count}`);
      if (old) await Promise.allSettled([clear(key, old.slot)]);
    },

    async remove(key) {
      await store.remove(key);
      await Promise.all(SLOTS.map((slot) => clear(key, slot)));
    },
  };
}
