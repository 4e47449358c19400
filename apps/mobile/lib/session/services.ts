import type { ApiClient } from '@liftbar/api-client';
import { createStore } from 'zustand/vanilla';
import { createAccessStore } from '../credentials/access-store';
import { createEventQueue } from '../events/event-queue';
import { createRemovals } from '../gates/removals';
import type { Phone } from '../phone';

export type Services = ReturnType<typeof createServices>;

/** What the flows work with. Each sign-in gets its own. */
export const createServices = (
  phone: Phone,
  api: ApiClient,
  accountId: string
) => {
  const access = createAccessStore(phone, api, accountId);
  return {
    phone,
    api,
    access,
    events: createEventQueue(phone, api, accountId),
    removals: createRemovals(phone, api, accountId, access.refresh),
    /** By gate id: the revision that this phone has seen the module take. */
    deliveries: createStore<Record<string, number>>(() => ({})),
  };
};
