import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Switches {
  bluetooth: 'ready' | 'off' | 'denied';
  airplane: boolean;
  dropNextLink: boolean;
  outOfRange: string[];
}

/** Session storage makes each browser window a phone of its own. */
export const useSwitches = create<Switches>()(
  persist(
    (): Switches => ({
      bluetooth: 'ready',
      airplane: false,
      dropNextLink: false,
      outOfRange: [],
    }),
    { name: 'dev-switches', storage: createJSONStorage(() => sessionStorage) }
  )
);
