import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Field, type FieldProps } from './Field';
import { OptionRow, type Option } from './OptionRow';

interface Props extends FieldProps {
  options: Option[];
  value: string;
  onChange: (value: string) => void;
  empty?: ReactNode;
}

/** One of a few options, all in view. */
export function Choice({ options, value, onChange, empty, ...field }: Props) {
  return (
    <Field {...field}>
      <Card flush={options.length > 0}>
        <View role="radiogroup" aria-label={field.label}>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              role="radio"
              option={option}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
          {options.length === 0 && empty}
        </View>
      </Card>
    </Field>
  );
}
