import { whyUntouchable } from '@liftbar/access';
import type { Membership } from '@liftbar/types';
import { Card, Column, Hint, Text, Toggle } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useEdit } from '../../lib/api/use-edit';
import {
  describeOfflineReach,
  describePeriod,
} from '../../lib/members/wording';
import { useSignedIn } from '../../lib/session/hooks';
import { MemberBadges } from '../members/MemberBadges';
import { TakeAccessButton } from '../members/TakeAccessButton';
import type { SiteProps } from '../sites/site-screen';

export function GuestCard({
  site,
  guest,
  now,
}: SiteProps & { guest: Membership }) {
  const { t } = useTranslation();
  const { api, access } = useSignedIn();
  const locked = whyUntouchable({
    actor: site.membership,
    target: guest,
    ownerId: site.ownerId,
    now,
  });
  const hasSwitch = guest.mode === 'whileAllowed';
  const switching = useEdit(async (allowOn: boolean) => {
    const saved = await api.changeMember(site.id, guest.id, { allowOn });
    return allowOn
      ? { title: t('guests.switchedOn') }
      : {
          title: t('guests.switchedOff'),
          detail: describeOfflineReach(saved, access.now()),
        };
  });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{guest.inviteEmail}</Text>
        <Hint>
          {hasSwitch && !guest.validUntil
            ? t('guests.whileAllowed')
            : describePeriod(guest, now)}
        </Hint>
        <MemberBadges member={guest} now={now} />
      </Column>
      {hasSwitch && !locked && (
        <Toggle
          label={t('guests.accessOn')}
          spokenLabel={t('common.labelled', {
            label: t('guests.accessOn'),
            value: guest.inviteEmail,
          })}
          value={switching.isPending ? switching.variables : guest.allowOn}
          disabled={switching.isPending}
          onChange={switching.mutate}
        />
      )}
      {locked ? (
        <Hint>{locked}</Hint>
      ) : (
        <TakeAccessButton member={guest} action="revoke" />
      )}
    </Card>
  );
}
