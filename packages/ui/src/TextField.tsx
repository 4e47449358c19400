import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { controlStyle, Field, type FieldProps } from './Field';
import { colors, typography } from './tokens';

const KINDS = {
  name: { autoCapitalize: 'words' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  digits: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, Omit<TextInputProps, 'onChange'> {
  kind: keyof typeof KINDS;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  kind,
  onChange,
  ...input
}: Props) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        style={[controlStyle(error), styles.input]}
        {...KINDS[kind]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // No line height: it pushes an input's text off centre on iOS.
  input: {
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
