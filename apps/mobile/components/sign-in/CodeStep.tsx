import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@liftbar/types';
import { Button, showToast } from '@liftbar/ui';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failureNotice } from '../../lib/api/failures';
import { useRuntime } from '../../lib/session/hooks';
import { showAtField } from '../forms/field-errors';
import { FormText } from '../forms/FormText';

export function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email, code: '' },
  });
  const busy = form.formState.isSubmitting;
  const submit = form.handleSubmit((request) =>
    runtime.signIn(request).catch((error: unknown) => {
      if (!showAtField(form, error)) showToast(failureNotice(error));
    })
  );
  return (
    <FormProvider {...form}>
      <FormText
        name="code"
        kind="digits"
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { email })}
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => busy || submit()}
      />
      <Button label={t('signIn.submit')} busy={busy} onPress={submit} />
    </FormProvider>
  );
}
