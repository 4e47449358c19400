import { Card, Hint, LinkRow } from '@liftbar/ui';
import { router } from 'expo-router';
import { memo } from 'react';
import { describePeriod } from '../../lib/members/wording';
import { MemberBadges, type MemberProps } from './MemberBadges';

export const MemberCard = memo(function MemberCard({
  member,
  now,
  opens,
}: MemberProps & { opens?: boolean }) {
  const open = () =>
    router.push(`/sites/${member.siteId}/members/${member.id}`);
  return (
    <Card flush>
      <LinkRow title={member.inviteEmail} onPress={opens ? open : undefined}>
        <Hint>{describePeriod(member, now)}</Hint>
        <MemberBadges member={member} now={now} />
      </LinkRow>
    </Card>
  );
});
