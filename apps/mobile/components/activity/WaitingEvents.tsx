import { Note } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSignedIn } from '../../lib/session/hooks';

/** An event that is on its way at once is not worth a mention. */
export function WaitingEvents() {
  const { t } = useTranslation();
  const count = useStore(useSignedIn().events.store, ({ waiting, stalled }) =>
    stalled ? waiting : 0
  );
  return (
    count > 0 && (
      <Note
        icon="cloud-upload-outline"
        text={t('activity.waiting', { count })}
      />
    )
  );
}
