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
) => ({
  phone,
  api,
  access: createAccessStore(phone, api, accountId),
  events: createEventQueue(phone, api, accountId),
  removals: createRemovals(phone, api, accountId),
  /** By gate id: the revision that this phone has seen the module take. */
  deliveries: createStore<Record<string, number>>(() => ({})),
});
