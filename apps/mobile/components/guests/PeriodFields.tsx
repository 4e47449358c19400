import { Choice, DateField } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../lib/time/format';
import { useField } from '../forms/use-field';

interface MomentProps {
  name: string;
  label: string;
  clearLabel?: string;
  now: number;
}

function MomentField({ name, now, ...words }: MomentProps) {
  const { value, onChange, error } = useField<string | null>(name);
  return (
    <DateField
      {...words}
      withTime
      error={error}
      summary={value ? formatMoment(value, now) : (words.clearLabel ?? '')}
      date={new Date(value ?? now)}
      earliest={new Date(now)}
      onChange={(date) => onChange(date?.toISOString() ?? null)}
    />
  );
}

export function PeriodFields({ now }: { now: number }) {
  const { t } = useTranslation();
  const mode = useField<string>('mode');
  const options = (['window', 'whileAllowed'] as const).map((value) => ({
    value,
    label: t(`guests.${value}`),
    hint: t(`guests.${value}Hint`),
  }));
  return (
    <>
      <Choice {...mode} label={t('guests.mode')} options={options} />
      {mode.value === 'window' && (
        <>
          <MomentField
            name="validFrom"
            label={t('guests.starts')}
            clearLabel={t('guests.now')}
            now={now}
          />
          <MomentField name="validUntil" label={t('guests.ends')} now={now} />
        </>
      )}
    </>
  );
}
