import { NoConnectionError } from '@liftbar/api-client';
import { Button, EmptyState, Skeleton } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../lib/api/failures';

/** Stands in for content that is loading, or that failed to. */
export function Pending({
  error,
  retry,
}: {
  error: unknown;
  retry: () => void;
}) {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  const offline = error instanceof NoConnectionError;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'trouble.noConnection' : 'trouble.notLoaded')}
      text={reasonOf(error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}
