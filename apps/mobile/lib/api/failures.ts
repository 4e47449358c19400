import { ApiError, NoConnectionError } from '@liftbar/api-client';
import { t } from '@liftbar/i18n';
import { Refusal } from '@liftbar/types';

/** The server's or the app's own "no", whose words are fit to show. */
export const isRefusal = (error: unknown) =>
  error instanceof ApiError || error instanceof Refusal;

export function reasonOf(error: unknown) {
  if (error instanceof NoConnectionError) return t('trouble.reconnect');
  return isRefusal(error) ? error.message : t('refusal.unexpected');
}

export const failureNotice = (
  error: unknown,
  offlineTitle: string = t('trouble.noConnection')
) =>
  error instanceof NoConnectionError
    ? ({ tone: 'warning', title: offlineTitle } as const)
    : ({ tone: 'danger', title: reasonOf(error) } as const);
