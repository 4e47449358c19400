import { guestLimit, placesTaken, whyNoGuestPlace } from '@liftbar/access';
import { Button, EmptyState, showToast, Text } from '@liftbar/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GuestCard } from '../../../../../components/guests/GuestCard';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { PagedScreen } from '../../../../../components/states/PagedScreen';
import { useMembers } from '../../../../../lib/members/queries';
import { useNow } from '../../../../../lib/time/use-now';

function MyGuests({ site }: SiteProps) {
  const { t } = useTranslation();
  const pages = useMembers(site.id, { guests: 'mine' });
  const guests = pages.items ?? [];
  const now = useNow(
    guests.flatMap(({ validFrom, validUntil }) => [validFrom, validUntil])
  );
  const used = placesTaken(guests, now);
  const limit = guestLimit(site.membership.role);
  const unlimited = pages.hasMore
    ? t('guests.countMore', { used })
    : t('guests.count', { count: used });

  function invite() {
    const full = whyNoGuestPlace(site.membership, guests, now);
    if (full) showToast({ tone: 'warning', title: full });
    else router.push(`/sites/${site.id}/guests/new`);
  }

  return (
    <PagedScreen
      pages={pages}
      renderItem={({ item }) => (
        <GuestCard site={site} guest={item} now={now} />
      )}
      header={
        pages.items && (
          <>
            <Text variant="title">
              {limit === null
                ? unlimited
                : t('guests.counter', { used, limit })}
            </Text>
            <Button icon="add" label={t('guests.invite')} onPress={invite} />
          </>
        )
      }
      empty={
        <EmptyState
          icon="person-add-outline"
          title={t('guests.empty')}
          text={t('guests.emptyText')}
        />
      }
    />
  );
}

export default siteScreen(MyGuests, 'inviteGuests');
