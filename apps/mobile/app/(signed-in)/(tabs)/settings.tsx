import {
  Badge,
  Button,
  Card,
  Hint,
  LinkRow,
  Row,
  SectionHeading,
  Text,
} from '@liftbar/ui';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { WaitingEvents } from '../../../components/activity/WaitingEvents';
import { BluetoothBanner } from '../../../components/bluetooth/BluetoothBanner';
import { EnableBluetoothButton } from '../../../components/bluetooth/EnableBluetoothButton';
import { ask } from '../../../components/shell/Questions';
import { Screen } from '../../../components/shell/Screen';
import { useBluetooth } from '../../../lib/radio/hooks';
import { useRuntime, useSignedIn } from '../../../lib/session/hooks';

export default function Settings() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const signedIn = useSignedIn();
  const { status } = useBluetooth();
  const version = Constants.expoConfig?.version;
  const confirmSignOut = () =>
    ask({
      title: t('settings.signOutTitle'),
      text: t('settings.signOutText'),
      confirmLabel: t('settings.signOut'),
      onConfirm: () => runtime.signOut(signedIn),
    });

  return (
    <Screen>
      <SectionHeading>{t('settings.account')}</SectionHeading>
      <Card flush>
        <LinkRow
          icon="person-circle-outline"
          title={signedIn.account.displayName}
        >
          <Hint>{signedIn.account.email}</Hint>
        </LinkRow>
      </Card>
      <SectionHeading>{t('settings.thisPhone')}</SectionHeading>
      <Card>
        <Row>
          <Text variant="strong" fill>
            {t('settings.bluetooth')}
          </Text>
          <Badge
            tone={status === 'ready' ? 'success' : 'warning'}
            label={t(`bluetooth.status.${status}`)}
          />
        </Row>
        <BluetoothBanner />
        <EnableBluetoothButton />
        <WaitingEvents />
      </Card>
      <Button
        variant="danger"
        label={t('settings.signOut')}
        onPress={confirmSignOut}
      />
      {version && <Hint centered>{t('settings.version', { version })}</Hint>}
    </Screen>
  );
}
