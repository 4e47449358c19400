import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditForm } from '../../../../../components/forms/EditForm';
import { FormText } from '../../../../../components/forms/FormText';
import { TermsFields } from '../../../../../components/members/TermsFields';
import { Screen } from '../../../../../components/shell/Screen';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { memberFormSchema } from '../../../../../lib/members/form-schemas';
import { useInvite } from '../../../../../lib/members/use-invite';

const defaultValues = {
  email: '',
  role: 'user',
  validUntil: null,
  gateIds: null,
} as const;

function NewMember({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues,
  });
  const invite = useInvite(site.id);
  return (
    <Screen>
      <EditForm
        form={form}
        save={(member) => invite(member)}
        createLabel={t('members.add')}
      >
        <FormText name="email" kind="email" label={t('signIn.email')} />
        <TermsFields site={site} now={now} />
      </EditForm>
    </Screen>
  );
}

export default siteScreen(NewMember, 'manageMembers');
