import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: Props) {
  return (
    <View
      style={[{ gap: spacing[gap] }, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
