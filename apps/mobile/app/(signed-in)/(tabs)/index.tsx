import { Button, EmptyState } from '@liftbar/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/shell/Screen';
import { SiteCard } from '../../../components/sites/SiteCard';
import { ConnectionBanner } from '../../../components/states/ConnectionBanner';
import { Pending } from '../../../components/states/Pending';
import { useSites } from '../../../lib/sites/use-sites';

export default function Sites() {
  const { t } = useTranslation();
  const { sites, error, refresh, now } = useSites();
  return (
    <ListScreen
      data={sites}
      renderItem={({ item }) => (
        <SiteCard
          site={item}
          now={now}
          onPress={() => router.push(`/sites/${item.id}`)}
        />
      )}
      onRefresh={refresh}
      header={sites && <ConnectionBanner error={error} />}
      empty={
        sites ? (
          <EmptyState icon="business-outline" title={t('sites.empty')} />
        ) : (
          <Pending error={error} retry={refresh} />
        )
      }
      footer={
        sites && (
          <Button
            variant={sites.length > 0 ? 'secondary' : 'primary'}
            icon="add"
            label={t('sites.create')}
            onPress={() => router.push('/sites/new')}
          />
        )
      }
    />
  );
}
