import type { Gate } from '@liftbar/types';
import {
  Button,
  Card,
  Column,
  IconButton,
  Note,
  Row,
  showToast,
  Text,
} from '@liftbar/ui';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { noticeOf } from '../../lib/open/notice';
import { useBluetooth, useSignal } from '../../lib/radio/hooks';
import { useSignedIn } from '../../lib/session/hooks';
import { EnableBluetoothButton } from '../bluetooth/EnableBluetoothButton';

const SIGNAL_LOOKS = {
  inRange: { icon: 'cellular', tone: 'success' },
  outOfRange: { icon: 'cellular-outline' },
  searching: { icon: 'search-outline' },
  notScanning: { icon: 'remove-circle-outline' },
} as const;

interface Props {
  gate: Gate;
  withSettings?: boolean;
}

export const GateCard = memo(function GateCard({ gate, withSettings }: Props) {
  const { t } = useTranslation();
  const { opener, phone } = useSignedIn();
  const progress = useStore(opener.progress, (byGate) => byGate[gate.id]);
  const { problem } = useBluetooth();
  const scanned = useSignal(gate.moduleId);
  const signal = problem ? 'notScanning' : scanned;
  const step =
    progress === 'connecting' && signal !== 'inRange' ? 'searching' : progress;

  async function open() {
    const outcome = await opener.open(gate);
    if (!outcome) return;
    const notice = noticeOf(outcome, gate);
    showToast(notice);
    phone.haptic(notice.tone);
  }

  return (
    <Card>
      <Row>
        <Column gap="xs" fill>
          <Text role="heading" variant="title">
            {gate.name}
          </Text>
          <Note {...SIGNAL_LOOKS[signal]} text={t(`open.${signal}`)} />
        </Column>
        {withSettings && (
          <IconButton
            icon="settings-outline"
            label={t('gateSettings.titleFor', { name: gate.name })}
            onPress={() =>
              router.push(`/sites/${gate.siteId}/gates/${gate.id}`)
            }
          />
        )}
      </Row>
      {problem ? (
        <EnableBluetoothButton large />
      ) : (
        <Button
          large
          icon="arrow-up-circle"
          label={t(step ? `open.${step}` : 'open.button')}
          spokenLabel={t('open.buttonFor', { name: gate.name })}
          busy={step !== undefined}
          onPress={open}
        />
      )}
    </Card>
  );
});
