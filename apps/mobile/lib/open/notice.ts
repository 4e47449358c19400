import { t } from '@liftbar/i18n';
import type { Gate } from '@liftbar/types';
import type { Notice } from '@liftbar/ui';
import type { NoAccess } from '../credentials/check';
import type { Answer } from './outcome';

function whyNoAccess({ reason }: NoAccess) {
  if (reason === 'needsRenewal') return t('open.needsRenewal');
  return reason === 'gateWithdrawn'
    ? t('refusal.gateNotYours')
    : t(`refusal.inactive.${reason}`);
}

export function noticeOf(answer: Answer, gate: Gate): Notice {
  switch (answer.kind) {
    case 'accepted':
      return { tone: 'success', title: t('open.opened'), detail: gate.name };
    case 'unknown':
      return { tone: 'warning', title: t('open.unknown') };
    case 'radio':
      return {
        tone: 'warning',
        ...t(`radioFault.${answer.fault}`, { returnObjects: true }),
      };
    case 'refused':
      return {
        tone: 'danger',
        title: t('open.refused'),
        detail: t(`moduleRefusal.${answer.status}`, t('moduleRefusal.garbled')),
      };
    case 'noAccess':
      return {
        tone: 'danger',
        title: t(
          answer.reason === 'notStarted'
            ? 'open.notStarted'
            : 'open.accessExpired'
        ),
        detail: whyNoAccess(answer),
      };
  }
}
