import { NoConnectionError } from '@liftbar/api-client';
import { Banner } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../lib/api/failures';
import { usePhoneState } from '../../lib/session/hooks';

/** Says that what is on screen may be out of date. `error` is why a refresh failed. */
export function ConnectionBanner({ error }: { error?: unknown }) {
  const { t } = useTranslation();
  const online = usePhoneState('online');
  if (!online || error instanceof NoConnectionError) {
    return <Banner icon="cloud-offline-outline" text={t('trouble.offline')} />;
  }
  return error ? (
    <Banner
      icon="alert-circle-outline"
      text={t('trouble.stale', { reason: reasonOf(error) })}
    />
  ) : null;
}
