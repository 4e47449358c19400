import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { usePhoneState, useRuntime, useSignedIn } from '../session/hooks';

/** Lands a returning person on their last site, and a member list on its preview. */
export function useLanding() {
  const { access } = useSignedIn();
  const session = useRuntime().store;
  const pathname = usePathname();
  const pendingImport = usePhoneState('pendingImport');

  const land = useEffectEvent(() => {
    const { sites, lastSiteId } = access.store.getState();
    if (pathname !== '/') {
      // The router brings back the link that led to Sign-in, whoever signs in.
      if (!session.getState().returning) router.dismissTo('/');
    } else if (!pendingImport && sites?.some(({ id }) => id === lastSiteId)) {
      router.push(`/sites/${lastSiteId}`);
    }
  });
  useEffect(() => land(), []);

  useEffect(() => {
    if (pendingImport) router.navigate('/import');
  }, [pendingImport]);
}
