import { SectionHeading } from '@liftbar/ui';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BluetoothBanner } from '../../../../../components/bluetooth/BluetoothBanner';
import { GateCard } from '../../../../../components/gates/GateCard';
import { GateSettingsForm } from '../../../../../components/gates/GateSettingsForm';
import { ModuleFacts } from '../../../../../components/gates/ModuleFacts';
import { RemoveGateButton } from '../../../../../components/gates/RemoveGateButton';
import { WaitingChanges } from '../../../../../components/gates/WaitingChanges';
import { Screen } from '../../../../../components/shell/Screen';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { Unavailable } from '../../../../../components/states/Unavailable';
import { useSignedIn } from '../../../../../lib/session/hooks';

function GateSettings({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const { sync } = useSignedIn();
  const { gateId } = useLocalSearchParams<{ gateId: string }>();
  // Another manager may have left changes for this phone to carry.
  useEffect(() => void sync(), [sync]);

  const gate = site.gates.find(({ id }) => id === gateId);
  if (!gate) return <Unavailable />;
  return (
    <Screen onRefresh={sync}>
      <BluetoothBanner />
      <GateCard gate={gate} />
      <WaitingChanges gate={gate} />
      <GateSettingsForm gate={gate} />
      <SectionHeading>{t('gateSettings.module')}</SectionHeading>
      <ModuleFacts gate={gate} now={now} />
      <RemoveGateButton gate={gate} />
    </Screen>
  );
}

export default siteScreen(GateSettings, 'manageGates');
