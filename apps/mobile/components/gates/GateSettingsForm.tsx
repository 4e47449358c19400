import { zodResolver } from '@hookform/resolvers/zod';
import {
  AUTO_CLOSE_SEC,
  gateSettingsSchema,
  PULSE_MS,
  type Gate,
} from '@liftbar/types';
import { Toggle } from '@liftbar/ui';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignedIn } from '../../lib/session/hooks';
import { changedFields } from '../forms/changed-fields';
import { EditForm } from '../forms/EditForm';
import { FormText } from '../forms/FormText';
import { useField } from '../forms/use-field';

const USUAL_AUTO_CLOSE_SEC = '30';

const { name, pulseMs, autoCloseSec } = gateSettingsSchema.shape;
const typedNumber = z.string().transform(Number);
const formSchema = z.object({
  name,
  pulseMs: typedNumber.pipe(pulseMs),
  autoCloseSec: typedNumber.nullable().pipe(autoCloseSec),
});

function AutoCloseField() {
  const { t } = useTranslation();
  const { value, onChange } = useField<string | null>('autoCloseSec');
  return (
    <>
      <Toggle
        label={t('gateSettings.autoClose')}
        value={value !== null}
        onChange={(on) => onChange(on ? USUAL_AUTO_CLOSE_SEC : null)}
      />
      {value !== null && (
        <FormText
          name="autoCloseSec"
          kind="digits"
          label={t('gateSettings.autoCloseAfter')}
          hint={t('gateSettings.autoCloseHint', AUTO_CLOSE_SEC)}
        />
      )}
    </>
  );
}

export function GateSettingsForm({ gate }: { gate: Gate }) {
  const { t } = useTranslation();
  const { api } = useSignedIn();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: {
      name: gate.name,
      pulseMs: String(gate.pulseMs),
      autoCloseSec: gate.autoCloseSec?.toString() ?? null,
    },
    resetOptions: { keepDirtyValues: true },
  });

  async function save(settings: z.output<typeof formSchema>) {
    const patch = changedFields(gate, settings);
    if (patch) await api.changeGate(gate.id, patch);
    return { title: t('common.saved') };
  }

  return (
    <EditForm form={form} save={save}>
      <FormText name="name" kind="name" label={t('addGate.name')} />
      <FormText
        name="pulseMs"
        kind="digits"
        label={t('gateSettings.pulse')}
        hint={t('gateSettings.pulseHint', PULSE_MS)}
      />
      <AutoCloseField />
    </EditForm>
  );
}
