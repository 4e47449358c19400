import { z } from 'zod';
import { withDeadline } from '../async/deadline';
import { createTurns } from '../async/turns';
import type { KeyValueStore } from '../ports';

const FORMAT_VERSION = 1;
const DEADLINE_MS = 5_000;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export const withStorageDeadline = <Result>(pending: Promise<Result>) =>
  withDeadline(pending, DEADLINE_MS, () => new Error('Storage did not answer'));

/** Versioned, validated JSON. Operations on one key apply in the order asked. */
export function createRecords(store: KeyValueStore) {
  const inTurn = createTurns();
  const run = <Result>(key: string, operation: () => Promise<Result>) =>
    inTurn(key, () => withStorageDeadline(operation()));

  return {
    /** Null when missing or corrupt. Fails when the storage itself does. */
    async read<Value>(key: string, schema: z.ZodType<Value>) {
      const text = await run(key, () => store.get(key));
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).data);
      } catch {
        return null;
      }
    },
    has: async (key: string) => (await run(key, () => store.get(key))) !== null,
    write: (key: string, data: unknown) =>
      run(key, () =>
        store.set(key, JSON.stringify({ version: FORMAT_VERSION, data }))
      ),
    remove: (key: string) => run(key, () => store.remove(key)),
  };
}
