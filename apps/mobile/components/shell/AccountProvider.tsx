import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { SignedInContext, usePhoneState } from '../../lib/session/hooks';
import type { SignedIn } from '../../lib/session/runtime';
import { dismissQuestion } from './Questions';

// By default an offline edit would be sent later, and retries would outlast 10 s.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
  mutations: { networkMode: 'always' },
} as const;

/** Holds one sign-in's cached lists, which go when it does. */
export function AccountProvider({
  signedIn,
  children,
}: {
  signedIn: SignedIn;
  children: ReactNode;
}) {
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  const online = usePhoneState('online');
  const foreground = usePhoneState('foreground');
  useEffect(() => onlineManager.setOnline(online), [online]);
  useEffect(() => focusManager.setFocused(foreground), [foreground]);
  useEffect(
    () => () => {
      client.clear();
      dismissQuestion();
    },
    [client]
  );

  return (
    <SignedInContext value={signedIn}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </SignedInContext>
  );
}
