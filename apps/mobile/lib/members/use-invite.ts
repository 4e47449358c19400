import { t } from '@liftbar/i18n';
import type { NewMember } from '@liftbar/types';
import { useSignedIn } from '../session/hooks';

/** Sends a member or guest form, whose `gateIds` is null for every gate. */
export function useInvite(siteId: string) {
  const { api } = useSignedIn();
  return async ({
    gateIds,
    ...fields
  }: Omit<NewMember, 'gateIds'> & { gateIds: string[] | null }) => {
    await api.addMember(siteId, { ...fields, gateIds: gateIds ?? undefined });
    return { title: t('members.invited'), detail: fields.email };
  };
}
