import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@liftbar/types';
import { Button } from '@liftbar/ui';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../forms/FormText';

interface Props {
  email: string;
  busy: boolean;
  onSubmit: (email: string) => void;
}

export function EmailStep({ email, busy, onSubmit }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const submit = form.handleSubmit((values) => busy || onSubmit(values.email));
  return (
    <FormProvider {...form}>
      <FormText
        name="email"
        kind="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        autoComplete="email"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.sendCode')} busy={busy} onPress={submit} />
    </FormProvider>
  );
}
