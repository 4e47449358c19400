import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from './tokens';

interface Props {
  children: ReactNode;
  /** For rows that bring their own padding. */
  flush?: boolean;
}

export function Card({ children, flush }: Props) {
  return <View style={[styles.card, !flush && styles.padded]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
