import { Button, EmptyState } from '@liftbar/ui';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../components/shell/Screen';
import { useRuntime } from '../lib/session/hooks';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen headless>
      <EmptyState icon="alert-circle-outline" title={t('trouble.crashed')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

export default function RootLayout() {
  const isSignedIn = useStore(
    useRuntime().store,
    ({ status }) => status === 'signedIn'
  );
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
