import { standingAt } from '@liftbar/access';
import type { Membership } from '@liftbar/types';
import { Badge, Row } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';

const TONES = {
  active: 'success',
  invited: 'primary',
  notStarted: 'warning',
  switchedOff: 'warning',
  suspended: 'danger',
  expired: 'danger',
  revoked: 'danger',
} as const;

export interface MemberProps {
  member: Membership;
  now: number;
}

export function MemberBadges({ member, now }: MemberProps) {
  const { t } = useTranslation();
  const standing = standingAt(member, now);
  const state = standing === 'good' ? member.state : standing;
  return (
    <Row gap="xs" wrap>
      <Badge label={t(`role.${member.role}`)} />
      <Badge tone={TONES[state]} label={t(`memberState.${state}`)} />
    </Row>
  );
}
