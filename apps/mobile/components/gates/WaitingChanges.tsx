import type { Gate } from '@liftbar/types';
import { Banner, Button, showToast } from '@liftbar/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { noticeOf } from '../../lib/open/notice';
import { sendCommand } from '../../lib/open/send-command';
import { useSignal } from '../../lib/radio/hooks';
import { useSignedIn } from '../../lib/session/hooks';

/** Says when the module is behind the server, and brings it up to date in range. */
export function WaitingChanges({ gate }: { gate: Gate }) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const seen = useStore(signedIn.deliveries, (byGate) => byGate[gate.id] ?? 0);
  const held = useStore(
    signedIn.access.store,
    ({ wallet }) =>
      wallet?.credentials.find(({ gateId }) => gateId === gate.id)?.revision ??
      0
  );
  const inRange = useSignal(gate.moduleId) === 'inRange';
  const delivered = Math.max(gate.deliveredRevision, seen);
  const { mutateAsync: deliver, isPending } = useMutation({
    mutationFn: () => sendCommand(signedIn, gate, 'configure'),
  });

  useEffect(() => {
    if (inRange && held > delivered) void deliver();
  }, [inRange, held, delivered, deliver]);

  async function sendNow() {
    const outcome = await deliver();
    if (outcome.kind !== 'accepted') showToast(noticeOf(outcome, gate));
  }

  return (
    delivered < gate.revision && (
      <Banner icon="sync-outline" text={t('gateSettings.waiting')}>
        {inRange && (
          <Button
            variant="dark"
            label={t('gateSettings.sendNow')}
            busy={isPending}
            onPress={sendNow}
          />
        )}
      </Banner>
    )
  );
}
