import { isInForce, stateAt, whyUntouchable } from '@liftbar/access';
import { Button, Note } from '@liftbar/ui';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '../../../../../components/members/MemberCard';
import { MemberForm } from '../../../../../components/members/MemberForm';
import { TakeAccessButton } from '../../../../../components/members/TakeAccessButton';
import { Screen } from '../../../../../components/shell/Screen';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { Pending } from '../../../../../components/states/Pending';
import { Unavailable } from '../../../../../components/states/Unavailable';
import { useEdit } from '../../../../../lib/api/use-edit';
import { useMembers } from '../../../../../lib/members/queries';
import { useSignedIn } from '../../../../../lib/session/hooks';

function Member({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const { api } = useSignedIn();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { items, error, reload } = useMembers(site.id, { id: memberId });
  const reinstating = useEdit(async () => {
    await api.changeMember(site.id, memberId, { state: 'active' });
    return { title: t('members.reinstated') };
  });

  if (!items)
    return (
      <Screen>
        <Pending error={error} retry={reload} />
      </Screen>
    );
  const [member] = items;
  if (!member) return <Unavailable />;
  const locked = whyUntouchable({
    actor: site.membership,
    target: member,
    ownerId: site.ownerId,
    now,
  });
  const state = stateAt(member, now);
  const isEndedGuest = state === 'expired' && member.role === 'temporary';

  return (
    <Screen onRefresh={reload}>
      <MemberCard member={member} now={now} />
      {locked ? (
        <Note icon="lock-closed-outline" text={locked} />
      ) : (
        <>
          {state === 'expired' && (
            <Note
              icon="time-outline"
              text={t(
                isEndedGuest ? 'refusal.guestExpired' : 'refusal.memberExpired'
              )}
            />
          )}
          {!isEndedGuest && (
            <MemberForm site={site} member={member} now={now} />
          )}
          {isInForce(member, now) && (
            <TakeAccessButton member={member} action="suspend" />
          )}
          {state === 'suspended' && (
            <Button
              variant="secondary"
              label={t('members.reinstate')}
              busy={reinstating.isPending}
              onPress={reinstating.mutate}
            />
          )}
          <TakeAccessButton member={member} action="remove" />
        </>
      )}
    </Screen>
  );
}

export default siteScreen(Member, 'manageMembers');
