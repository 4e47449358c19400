import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSignedIn } from '../session/hooks';
import { useNow } from '../time/use-now';

/** The person's sites as this phone knows them, without gates that it has wiped. */
export function useSites() {
  const { access, removals, sync } = useSignedIn();
  const known = useStore(access.store, (state) => state.sites);
  const error = useStore(access.store, (state) => state.error);
  const { gateIds: wiped } = useStore(removals.store);
  const sites = useMemo(
    () =>
      known?.map((site) => ({
        ...site,
        gates: site.gates.filter(({ id }) => !wiped.includes(id)),
      })),
    [known, wiped]
  );
  const now = useNow(
    known?.flatMap(({ membership }) => [
      membership.validFrom,
      membership.validUntil,
    ]) ?? []
  );
  return { sites, error, refresh: sync, now };
}
