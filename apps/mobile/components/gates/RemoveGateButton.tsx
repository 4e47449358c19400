import type { Gate } from '@liftbar/types';
import { Button, showToast } from '@liftbar/ui';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { noticeOf } from '../../lib/open/notice';
import type { Outcome } from '../../lib/open/outcome';
import { sendCommand } from '../../lib/open/send-command';
import { useSignedIn } from '../../lib/session/hooks';
import { ask } from '../shell/Questions';

export function RemoveGateButton({ gate }: { gate: Gate }) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const navigation = useNavigation();
  const { removals } = signedIn;

  async function removeWipedGate() {
    if (navigation.isFocused()) navigation.goBack();
    await removals.remember(gate.id);
    await removals.finish();
    const isWaiting = removals.store.getState().gateIds.includes(gate.id);
    showToast({
      tone: 'success',
      title: t('gateSettings.removed'),
      detail: isWaiting ? t('gateSettings.removedLater') : gate.name,
    });
  }

  function afterReset(outcome: Outcome) {
    if (outcome.kind === 'accepted') return removeWipedGate();
    if (outcome.kind === 'refused' && outcome.status === 'unclaimed') {
      return ask({
        title: t('gateSettings.wipedTitle'),
        text: t('gateSettings.wipedText'),
        confirmLabel: t('gateSettings.wipedConfirm'),
        onConfirm: removeWipedGate,
      });
    }
    showToast(
      outcome.kind === 'unknown'
        ? { tone: 'warning', title: t('gateSettings.resetUnknown') }
        : noticeOf(outcome, gate)
    );
  }

  const reset = useMutation({
    mutationFn: () => sendCommand(signedIn, gate, 'reset'),
    onSuccess: afterReset,
  });
  const confirm = () =>
    ask({
      title: t('gateSettings.removeTitle', { name: gate.name }),
      text: t('gateSettings.removeText'),
      confirmLabel: t('gateSettings.removeConfirm'),
      onConfirm: reset.mutate,
    });

  return (
    <Button
      variant="danger"
      label={t('gateSettings.remove')}
      busy={reset.isPending}
      onPress={confirm}
    />
  );
}
