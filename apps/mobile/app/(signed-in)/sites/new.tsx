import { zodResolver } from '@hookform/resolvers/zod';
import { newSiteSchema } from '@liftbar/types';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditForm } from '../../../components/forms/EditForm';
import { FormText } from '../../../components/forms/FormText';
import { Screen } from '../../../components/shell/Screen';
import { useSignedIn } from '../../../lib/session/hooks';

const formSchema = newSiteSchema.pick({ name: true });

export default function NewSite() {
  const { t } = useTranslation();
  const { api } = useSignedIn();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });

  async function save({ name }: { name: string }) {
    await api.createSite({
      name,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    return { title: t('sites.created') };
  }

  return (
    <Screen>
      <EditForm form={form} save={save} createLabel={t('sites.create')}>
        <FormText
          name="name"
          kind="name"
          label={t('sites.name')}
          hint={t('sites.nameHint')}
          autoFocus
        />
      </EditForm>
    </Screen>
  );
}
