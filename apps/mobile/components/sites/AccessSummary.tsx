import { standingAt, startOf } from '@liftbar/access';
import { Banner, Column, Note } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSignedIn } from '../../lib/session/hooks';
import { formatEnd, formatMoment } from '../../lib/time/format';
import { useNow } from '../../lib/time/use-now';
import type { SiteProps } from './site-screen';

/** The person's own access: whether it holds, until when, and how long offline. */
export function AccessSummary({
  site: { membership, gates },
}: Pick<SiteProps, 'site'>) {
  const { t } = useTranslation();
  const { wallet, error } = useStore(useSignedIn().access.store);
  const offlineUntil = wallet?.credentials.find(
    ({ membershipId }) => membershipId === membership.id
  )?.expiresAt;
  const now = useNow([
    membership.validFrom,
    membership.validUntil,
    offlineUntil,
  ]);
  const standing = standingAt(membership, now);
  const worksOffline =
    offlineUntil !== undefined && now < Date.parse(offlineUntil);
  const isLost = standing !== 'good' && standing !== 'notStarted';

  return (
    <Column gap="sm">
      {isLost && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          text={t(`refusal.inactive.${standing}`)}
        />
      )}
      {standing === 'notStarted' && (
        <Banner
          icon="time-outline"
          text={t('open.startsAt', {
            when: formatMoment(startOf(membership), now),
          })}
        />
      )}
      {standing === 'good' &&
        gates.length > 0 &&
        !worksOffline &&
        error !== null && (
          <Banner
            tone="danger"
            icon="refresh-outline"
            text={t('siteHome.needsRenewal')}
          />
        )}
      {!isLost && membership.validUntil && (
        <Note
          icon="calendar-outline"
          text={t('siteHome.accessUntil', {
            when: formatEnd(membership.validUntil, now),
          })}
        />
      )}
      {!isLost && worksOffline && (
        <Note
          icon="shield-checkmark-outline"
          text={t('siteHome.offlineUntil', {
            when: formatEnd(offlineUntil, now),
          })}
        />
      )}
    </Column>
  );
}
