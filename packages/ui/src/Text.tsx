import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, spacing, typography, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
  /** Takes the rest of its row, and wraps within it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  fill,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      style={[
        typography[variant],
        styles.text,
        { color: colors[color] },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Hint(props: Props) {
  return <Text variant="small" color="muted" {...props} />;
}

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="caption" color="muted" style={styles.section}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
  section: {
    marginTop: spacing.sm,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
