import { TZDate } from '@date-fns/tz';
import { iso } from '../time';

function toInstant(text: string, timeZone: string, daysLater: number) {
  const date = new Date(text);
  if (text.includes('T')) return date.toISOString();
  const midnight = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate() + daysLater,
    timeZone
  );
  return iso(midnight.getTime());
}

/** A date without a time covers that whole day in the site's time zone. */
export const withInstants = <
  Period extends { validFrom?: string | null; validUntil?: string | null },
>(
  period: Period,
  timeZone: string
): Period => ({
  ...period,
  ...(period.validFrom && {
    validFrom: toInstant(period.validFrom, timeZone, 0),
  }),
  ...(period.validUntil && {
    validUntil: toInstant(period.validUntil, timeZone, 1),
  }),
});
