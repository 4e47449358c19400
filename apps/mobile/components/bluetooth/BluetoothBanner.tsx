import { Banner, Button } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBluetooth } from '../../lib/radio/hooks';
import { useRuntime } from '../../lib/session/hooks';

/** What keeps this phone from finding modules, if anything does. */
export function BluetoothBanner() {
  const { t } = useTranslation();
  const { scanner, bluetooth } = useRuntime().phone;
  const { problem } = useBluetooth();
  const locationOff = useStore(
    scanner.store,
    ({ fault }) => fault === 'locationOff'
  );

  if (problem)
    return <Banner icon="bluetooth" text={t(`bluetooth.help.${problem}`)} />;
  return (
    locationOff && (
      <Banner icon="location-outline" text={t('radioFault.locationOff.detail')}>
        <Button
          variant="dark"
          label={t('bluetooth.turnOnLocation')}
          onPress={() => bluetooth.fix('locationOff')}
        />
      </Banner>
    )
  );
}
