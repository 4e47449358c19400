import { may } from '@liftbar/access';
import { Text } from '@liftbar/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportPreview } from '../../components/import/ImportPreview';
import { ListScreen } from '../../components/shell/Screen';
import { SiteCard } from '../../components/sites/SiteCard';
import { Pending } from '../../components/states/Pending';
import { Unavailable } from '../../components/states/Unavailable';
import { usePhoneState, useRuntime } from '../../lib/session/hooks';
import { useSites } from '../../lib/sites/use-sites';

export default function Import() {
  const { t } = useTranslation();
  const { phone, store } = useRuntime();
  const pending = usePhoneState('pendingImport');
  const { sites, error, refresh, now } = useSites();
  useEffect(
    () => () => {
      // When a 401 closes this screen, the file waits for the next sign-in.
      if (!store.getState().lapsed)
        phone.store.setState({ pendingImport: null });
    },
    [phone, store]
  );

  if (!pending) return <Unavailable reason={t('listImport.noFile')} />;
  const managed = sites?.filter(({ membership }) =>
    may(membership, 'manageMembers', now)
  );
  const candidates = managed?.filter(
    ({ id }) => !pending.siteId || id === pending.siteId
  );
  if (candidates?.length === 0)
    return <Unavailable reason={t('refusal.lacksRight.manageMembers')} />;
  const [site, another] = candidates ?? [];
  if (site && !another)
    return <ImportPreview site={site} file={pending.file} now={now} />;

  const choose = (siteId: string) =>
    phone.store.setState({ pendingImport: { ...pending, siteId } });
  return (
    <ListScreen
      data={candidates}
      renderItem={({ item }) => (
        <SiteCard site={item} now={now} onPress={() => choose(item.id)} />
      )}
      header={<Text variant="title">{t('listImport.chooseSite')}</Text>}
      empty={<Pending error={error} retry={refresh} />}
    />
  );
}
