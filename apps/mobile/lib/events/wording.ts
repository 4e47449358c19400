import { t } from '@liftbar/i18n';

const DENIALS = new Map(
  Object.entries(t('activity.denial', { returnObjects: true }))
);

/** A result is any text that a phone sent, so it is never used as a string key. */
export const denialReason = (result: string) =>
  DENIALS.get(result) ?? t('activity.denial.other');
