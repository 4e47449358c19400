import { grantableRoles } from '@liftbar/access';
import type { Role } from '@liftbar/types';
import { DateField, Select } from '@liftbar/ui';
import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';
import { formatEnd, lastMomentOf } from '../../lib/time/format';
import { useField } from '../forms/use-field';
import type { SiteProps } from '../sites/site-screen';
import { GatesField } from './GatesField';

/** A member's role, end date and gates. */
export function TermsFields({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const role = useField<Role>('role');
  const end = useField<string | null>('validUntil');
  return (
    <>
      <Select
        {...role}
        label={t('members.role')}
        hint={t(`members.roleHint.${role.value}`)}
        options={grantableRoles(site.membership.role).map((value) => ({
          value,
          label: t(`role.${value}`),
        }))}
      />
      <DateField
        label={t('members.endDate')}
        error={end.error}
        summary={end.value ? formatEnd(end.value, now) : t('members.noEnd')}
        date={end.value ? lastMomentOf(end.value) : new Date(now)}
        earliest={new Date(now)}
        clearLabel={t('members.noEnd')}
        onChange={(date) =>
          end.onChange(date && formatISO(date, { representation: 'date' }))
        }
      />
      <GatesField gates={site.gates} />
    </>
  );
}
