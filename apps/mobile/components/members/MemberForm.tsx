import { zodResolver } from '@hookform/resolvers/zod';
import { losesAccess } from '@liftbar/access';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  memberTermsSchema,
  type MemberTerms,
} from '../../lib/members/form-schemas';
import { describeOfflineReach } from '../../lib/members/wording';
import { useSignedIn } from '../../lib/session/hooks';
import { changedFields } from '../forms/changed-fields';
import { EditForm } from '../forms/EditForm';
import type { SiteProps } from '../sites/site-screen';
import type { MemberProps } from './MemberBadges';
import { TermsFields } from './TermsFields';

export function MemberForm({ site, member, now }: SiteProps & MemberProps) {
  const { t } = useTranslation();
  const { api, access } = useSignedIn();
  const values = {
    role: member.role,
    validUntil: member.validUntil,
    gateIds: member.allGates ? null : member.gateIds,
  };
  const form = useForm({
    resolver: zodResolver(memberTermsSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });

  async function save(terms: MemberTerms) {
    const changed = changedFields(values, terms);
    if (!changed) return { title: t('common.saved') };
    const { gateIds, ...patch } = changed;
    const saved = await api.changeMember(site.id, member.id, {
      ...patch,
      ...(gateIds === null ? { allGates: true } : { gateIds }),
    });
    const tookAccess = site.gates.some(({ id }) =>
      losesAccess(member, saved, id, now)
    );
    return {
      title: t('common.saved'),
      detail: tookAccess
        ? describeOfflineReach(member, access.now())
        : undefined,
    };
  }

  return (
    <EditForm form={form} save={save}>
      <TermsFields site={site} now={now} />
    </EditForm>
  );
}
