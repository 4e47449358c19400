import { t } from '@liftbar/i18n';
import { Refusal } from '@liftbar/types';
import type { PairingOutcome } from './pair-gate';

/** A failed pairing in words, at the field that the person can do something about. */
export function pairingRefusal(
  outcome: Exclude<PairingOutcome, { kind: 'paired' }>
) {
  const at = (field: 'moduleId' | 'setupCode', message: string) =>
    new Refusal('invalid', message, field);
  if (outcome.kind === 'radio') {
    const { title, detail } = t(`radioFault.${outcome.fault}`, {
      returnObjects: true,
    });
    return at('moduleId', `${title}. ${detail}`);
  }
  const { reply } = outcome;
  switch (reply.status) {
    case 'wrongCode':
      return at(
        'setupCode',
        t('addGate.wrongCode', { count: reply.triesLeft })
      );
    case 'locked':
      return at(
        'setupCode',
        t('addGate.locked', { count: Math.ceil(reply.secondsLeft / 60) })
      );
    case 'claimed':
      return at('moduleId', t('refusal.moduleClaimed'));
    default:
      return at('moduleId', t('moduleRefusal.garbled'));
  }
}
