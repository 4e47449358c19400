import { Banner, Button, Column } from '@liftbar/ui';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEdit, type Confirmation } from '../../lib/api/use-edit';
import { usePhoneState } from '../../lib/session/hooks';
import { ask } from '../shell/Questions';
import { showAtField } from './field-errors';

interface Props<Fields extends FieldValues, Values> {
  form: UseFormReturn<Fields, unknown, Values>;
  save: (values: Values) => Promise<Confirmation>;
  /** For a form that makes something new, and closes. Without it, it edits in place. */
  createLabel?: string;
  children: ReactNode;
}

export function EditForm<Fields extends FieldValues, Values>({
  form,
  save,
  createLabel,
  children,
}: Props<Fields, Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = usePhoneState('online');
  const { isDirty } = useFormState({ control: form.control });
  const creates = createLabel !== undefined;
  const created = useRef(false);
  const edit = useEdit(save, {
    closesScreen: creates,
    onSaved() {
      created.current = creates;
      form.reset(form.getValues(), { keepDirtyValues: false });
    },
    showFailure: (error) => showAtField(form, error),
  });

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (created.current) return leave();
    ask({
      title: t('common.discardTitle'),
      text: t('common.discardText'),
      confirmLabel: t('common.discard'),
      onConfirm: leave,
    });
  });

  return (
    <FormProvider {...form}>
      <Column gap="lg">
        {!online && (
          <Banner
            icon="cloud-offline-outline"
            text={t('trouble.offlineForm')}
          />
        )}
        {children}
        <Button
          label={createLabel ?? t('common.save')}
          busy={edit.isPending}
          disabled={!creates && !isDirty}
          onPress={form.handleSubmit((values) => edit.mutate(values))}
        />
      </Column>
    </FormProvider>
  );
}
