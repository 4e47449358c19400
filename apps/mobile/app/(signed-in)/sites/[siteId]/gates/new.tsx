import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@liftbar/i18n';
import { pairingRequestSchema } from '@liftbar/types';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { BluetoothBanner } from '../../../../../components/bluetooth/BluetoothBanner';
import { EnableBluetoothButton } from '../../../../../components/bluetooth/EnableBluetoothButton';
import { EditForm } from '../../../../../components/forms/EditForm';
import { FormText } from '../../../../../components/forms/FormText';
import { ModuleField } from '../../../../../components/gates/ModuleField';
import { Screen } from '../../../../../components/shell/Screen';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { pairGate } from '../../../../../lib/gates/pair-gate';
import { pairingRefusal } from '../../../../../lib/gates/pairing-refusal';
import { useSignedIn } from '../../../../../lib/session/hooks';

const formSchema = pairingRequestSchema
  .pick({ name: true, setupCode: true })
  .extend({ moduleId: z.string().min(1, t('addGate.chooseModule')) });

function AddGate({ site }: SiteProps) {
  const signedIn = useSignedIn();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { moduleId: '', name: '', setupCode: '' },
  });

  async function save(fields: z.infer<typeof formSchema>) {
    const outcome = await pairGate(signedIn, { ...fields, siteId: site.id });
    if (outcome.kind !== 'paired') throw pairingRefusal(outcome);
    return { title: t('addGate.paired'), detail: outcome.gate.name };
  }

  return (
    <Screen>
      <BluetoothBanner />
      <EnableBluetoothButton />
      <EditForm form={form} save={save} createLabel={t('addGate.submit')}>
        <ModuleField />
        <FormText name="name" kind="name" label={t('addGate.name')} />
        <FormText
          name="setupCode"
          kind="digits"
          label={t('addGate.setupCode')}
          hint={t('addGate.setupCodeHint')}
        />
      </EditForm>
    </Screen>
  );
}

export default siteScreen(AddGate, 'manageGates');
