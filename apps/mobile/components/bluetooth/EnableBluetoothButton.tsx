import { Button, showToast } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useBluetooth } from '../../lib/radio/hooks';
import { useRuntime } from '../../lib/session/hooks';
import { ask } from '../shell/Questions';

/** Shows only while Bluetooth is off or denied. */
export function EnableBluetoothButton({ large }: { large?: boolean }) {
  const { t } = useTranslation();
  const { bluetooth } = useRuntime().phone;
  const { problem } = useBluetooth();
  if (!problem || problem === 'unsupported') return null;

  const fix = () =>
    bluetooth
      .fix(problem)
      .catch(() =>
        showToast({ tone: 'warning', title: t(`bluetooth.help.${problem}`) })
      );
  const explainLocation = () =>
    ask({
      title: t('bluetooth.locationTitle'),
      text: t('bluetooth.locationText'),
      confirmLabel: t('bluetooth.locationConfirm'),
      onConfirm: fix,
      harmless: true,
    });

  return (
    <Button
      variant="dark"
      icon="bluetooth"
      large={large}
      label={t('bluetooth.enable')}
      onPress={
        problem === 'denied' && bluetooth.needsLocation ? explainLocation : fix
      }
    />
  );
}
