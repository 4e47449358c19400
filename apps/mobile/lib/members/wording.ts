import { endOf, mayOpenOfflineUntil, startOf } from '@liftbar/access';
import { t } from '@liftbar/i18n';
import type { Membership } from '@liftbar/types';
import { formatEnd, formatMoment } from '../time/format';

export function describePeriod(member: Membership, now: number) {
  if (!member.validUntil)
    return t(
      member.mode === 'whileAllowed' ? 'members.whileAllowed' : 'members.noEnd'
    );
  const when = formatEnd(member.validUntil, now);
  if (now < startOf(member))
    return t('members.fromUntil', {
      from: formatMoment(startOf(member), now),
      when,
    });
  return t(now < endOf(member) ? 'members.until' : 'members.ended', { when });
}

/** Whoever takes access away is told how long the phone may still open. */
export function describeOfflineReach(member: Membership, now: number): string {
  const until = mayOpenOfflineUntil(member, now);
  return until
    ? t('members.offlineReach', { when: formatMoment(until, now) })
    : t('members.noOfflineReach');
}
