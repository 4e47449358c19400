import type { ReactNode } from 'react';
import { Column } from './layout';
import { Hint, Text } from './Text';
import { colors, heights, radius, spacing } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Hint role="alert" aria-live="polite" color="danger">
          {error}
        </Hint>
      ) : (
        hint && <Hint>{hint}</Hint>
      )}
    </Column>
  );
}

export const controlStyle = (error?: string) => ({
  minHeight: heights.input,
  paddingHorizontal: spacing.md,
  backgroundColor: colors.card,
  borderColor: error ? colors.danger : colors.controlBorder,
  borderWidth: 1,
  borderRadius: radius.card,
});
