import { roleMay } from '@liftbar/access';
import type { Membership } from '@liftbar/types';
import { Button } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useEdit } from '../../lib/api/use-edit';
import { describeOfflineReach } from '../../lib/members/wording';
import { useSignedIn } from '../../lib/session/hooks';
import { ask } from '../shell/Questions';

interface Props {
  member: Membership;
  action: 'suspend' | 'remove' | 'revoke';
}

export function TakeAccessButton({ member, action }: Props) {
  const { t } = useTranslation();
  const { api, access } = useSignedIn();
  const { siteId, id, inviteEmail: email } = member;
  const label = t(`takeAccess.${action}.label`);
  const reach = () => describeOfflineReach(member, access.now());
  const edit = useEdit(
    async () => {
      if (action === 'suspend')
        await api.changeMember(siteId, id, { state: 'suspended' });
      else await api.removeMember(siteId, id);
      return { title: t(`takeAccess.${action}.done`), detail: reach() };
    },
    { closesScreen: action === 'remove' }
  );
  const confirm = () =>
    ask({
      title: t(`takeAccess.${action}.question`, { email }),
      text: roleMay(member.role, 'inviteGuests')
        ? `${reach()} ${t('members.guestsExpire')}`
        : reach(),
      confirmLabel: label,
      onConfirm: edit.mutate,
    });

  return (
    <Button
      variant="danger"
      label={label}
      spokenLabel={t('common.labelled', { label, value: email })}
      busy={edit.isPending}
      onPress={confirm}
    />
  );
}
