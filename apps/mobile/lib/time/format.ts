import { t } from '@liftbar/i18n';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

type Moment = string | number | Date;

const NEARBY_DAYS = [
  'common.yesterdayAt',
  'common.todayAt',
  'common.tomorrowAt',
] as const;

export const formatTime = (at: Moment) => format(at, 'HH:mm');

const formatDate = (at: Moment, now: number) =>
  format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');

/** Fits mid-sentence: "tomorrow, 08:30". */
export function formatMoment(at: Moment, now: number) {
  const time = formatTime(at);
  const nearby = NEARBY_DAYS[differenceInCalendarDays(at, now) + 1];
  return nearby ? t(nearby, { time }) : `${formatDate(at, now)}, ${time}`;
}

export function formatDay(at: Moment, now: number) {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return t('common.today');
  return daysAgo === 1 ? t('common.yesterday') : formatDate(at, now);
}

const isBareDate = (end: string) => !end.includes('T');

/** An end at midnight belongs to the day before it. */
export function lastMomentOf(end: string) {
  const at = parseISO(end).getTime();
  return new Date(
    !isBareDate(end) && at === startOfDay(at).getTime() ? at - 1 : at
  );
}

export const formatEnd = (end: string, now: number) =>
  (isBareDate(end) ? formatDate : formatMoment)(lastMomentOf(end), now);
