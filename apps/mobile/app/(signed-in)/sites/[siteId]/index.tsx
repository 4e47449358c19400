import { may } from '@liftbar/access';
import { EmptyState, Text } from '@liftbar/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { WaitingEvents } from '../../../../components/activity/WaitingEvents';
import { BluetoothBanner } from '../../../../components/bluetooth/BluetoothBanner';
import { GateCard } from '../../../../components/gates/GateCard';
import { ListScreen } from '../../../../components/shell/Screen';
import { AccessSummary } from '../../../../components/sites/AccessSummary';
import {
  siteScreen,
  type SiteProps,
} from '../../../../components/sites/site-screen';
import { SiteLinks } from '../../../../components/sites/SiteLinks';
import { ConnectionBanner } from '../../../../components/states/ConnectionBanner';
import { useSignedIn } from '../../../../lib/session/hooks';

const GATES_IN_VIEW = 4;

function SiteHome({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const { access, sync } = useSignedIn();
  const error = useStore(access.store, (state) => state.error);
  const manages = may(site.membership, 'manageGates', now);
  useEffect(() => access.rememberSite(site.id), [access, site.id]);

  return (
    <ListScreen
      data={site.gates}
      initialNumToRender={GATES_IN_VIEW}
      renderItem={({ item }) => <GateCard gate={item} withSettings={manages} />}
      onRefresh={sync}
      header={
        <>
          <Text role="heading" variant="large">
            {site.name}
          </Text>
          <AccessSummary site={site} />
          {site.gates.length > 0 && <BluetoothBanner />}
        </>
      }
      empty={
        <EmptyState
          icon="bluetooth"
          title={t('siteHome.noGates')}
          text={t(
            manages ? 'siteHome.noGatesManager' : 'siteHome.noGatesMember'
          )}
        />
      }
      footer={
        // Below the gates, so that losing the signal moves no Open button.
        <>
          <ConnectionBanner error={error} />
          <WaitingEvents />
          <SiteLinks site={site} now={now} />
        </>
      }
    />
  );
}

export default siteScreen(SiteHome);
