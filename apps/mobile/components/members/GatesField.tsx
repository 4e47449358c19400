import type { Gate } from '@liftbar/types';
import { Picker } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useField } from '../forms/use-field';

const ALL = 'all';

/** The form's `gateIds`: a list, or null for every gate, future ones too. */
export function GatesField({ gates }: { gates: Gate[] }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string[] | null>('gateIds');
  const ids = value ?? [];
  const names = gates
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name);
  const isNameable =
    names.length === ids.length && ids.length > 0 && ids.length <= 3;
  const someGates = isNameable
    ? names.join(', ')
    : t('sites.gateCount', { count: ids.length });

  function toggle(picked: string) {
    if (picked === ALL) onChange(value ? null : []);
    else
      onChange(
        ids.includes(picked)
          ? ids.filter((id) => id !== picked)
          : [...ids, picked]
      );
  }

  return (
    <Picker
      multiple
      label={t('members.gates')}
      error={error}
      options={[
        { value: ALL, label: t('members.allGates') },
        ...gates.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      chosen={value ?? [ALL]}
      summary={value ? someGates : t('members.allGates')}
      onPick={toggle}
    />
  );
}
