import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditForm } from '../../../../../components/forms/EditForm';
import { FormText } from '../../../../../components/forms/FormText';
import { PeriodFields } from '../../../../../components/guests/PeriodFields';
import { GatesField } from '../../../../../components/members/GatesField';
import { Screen } from '../../../../../components/shell/Screen';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { guestFormSchema } from '../../../../../lib/members/form-schemas';
import { useInvite } from '../../../../../lib/members/use-invite';
import { useSignedIn } from '../../../../../lib/session/hooks';

function NewGuest({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const { access } = useSignedIn();
  const invite = useInvite(site.id);
  const form = useForm({
    resolver: zodResolver(guestFormSchema(access.now)),
    defaultValues: {
      email: '',
      mode: 'window',
      validFrom: null,
      validUntil: startOfHour(addDays(now, 1)).toISOString(),
      gateIds: null,
    },
  });

  return (
    <Screen>
      <EditForm
        form={form}
        save={(guest) => invite({ ...guest, role: 'temporary' })}
        createLabel={t('guests.send')}
      >
        <FormText name="email" kind="email" label={t('signIn.email')} />
        <PeriodFields now={now} />
        <GatesField gates={site.gates} />
      </EditForm>
    </Screen>
  );
}

export default siteScreen(NewGuest, 'inviteGuests');
