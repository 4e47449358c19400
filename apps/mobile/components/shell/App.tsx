import { Button, EmptyState } from '@liftbar/ui';
import { t } from '@liftbar/i18n';
import { ExpoRoot } from 'expo-router';
import { useStore } from 'zustand';
import type { Ports } from '../../lib/ports';
import { RuntimeContext } from '../../lib/session/hooks';
import { runtimeOf } from '../../lib/session/runtime';
import { Frame } from './Frame';
import { routes } from './routes';
import { Screen } from './Screen';

export function App({ ports }: { ports: Ports }) {
  const runtime = runtimeOf(ports);
  const status = useStore(runtime.store, (state) => state.status);
  return (
    <Frame waiting={status === 'starting'}>
      {status === 'unreadable' ? (
        <Screen headless>
          <EmptyState
            icon="lock-closed-outline"
            title={t('trouble.storageTitle')}
            text={t('trouble.storageText')}
          >
            <Button label={t('common.retry')} onPress={runtime.ready} />
            <Button
              variant="quiet"
              label={t('trouble.signInAgain')}
              onPress={runtime.startAfresh}
            />
          </EmptyState>
        </Screen>
      ) : (
        <RuntimeContext value={runtime}>
          <ExpoRoot context={routes} />
        </RuntimeContext>
      )}
    </Frame>
  );
}

export function UnconfiguredApp({
  problem,
}: {
  problem: 'missing' | 'notHttps';
}) {
  return (
    <Frame>
      <Screen headless>
        <EmptyState
          icon="construct-outline"
          title={t('trouble.buildTitle')}
          text={t(`trouble.build.${problem}`)}
        />
      </Screen>
    </Frame>
  );
}
