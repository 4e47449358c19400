import { Button, EmptyState } from '@liftbar/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../shell/Screen';

export function Unavailable({ reason }: { reason?: string }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={t('trouble.unavailable')}
        text={reason ?? t('refusal.notFound')}
      >
        <Button
          variant="secondary"
          label={t('trouble.toSites')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
