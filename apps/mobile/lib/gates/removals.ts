import { ApiError, type ApiClient } from '@liftbar/api-client';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../phone';
import { STORED } from '../storage/keys';

/** The gate is already gone, or this person may no longer remove it. */
const isFinal = (error: unknown) =>
  error instanceof ApiError && [400, 403, 404].includes(error.status);

/** Gates whose module is wiped, but which the server has yet to remove. */
export function createRemovals(
  phone: Phone,
  api: ApiClient,
  accountId: string,
  refresh: () => Promise<boolean>
) {
  const prefix = STORED.removals(accountId);
  const store = createStore<{ gateIds: string[] }>(() => ({ gateIds: [] }));
  const add = (ids: string[]) =>
    store.setState(({ gateIds }) => ({
      gateIds: [...new Set([...gateIds, ...ids])],
    }));

  return {
    store,

    async restore() {
      const keys = await phone.keysUnder(prefix).catch(() => []);
      add(keys.map((key) => key.slice(prefix.length)));
    },

    async remember(gateId: string) {
      add([gateId]);
      await phone.records.write(prefix + gateId, true).catch(() => {});
    },

    /** Never fails. A gate stays hidden until `refresh` has dropped it. */
    async finish() {
      for (const gateId of store.getState().gateIds) {
        const settled = await api.removeGate(gateId).then(() => true, isFinal);
        if (!settled || !(await refresh())) return;
        store.setState(({ gateIds }) => ({
          gateIds: gateIds.filter((id) => id !== gateId),
        }));
        await phone.records.remove(prefix + gateId).catch(() => {});
      }
    },
  };
}
