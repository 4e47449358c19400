import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, spacing, tints, type Tone } from './tokens';

export function Badge({
  label,
  tone = 'muted',
}: {
  label: string;
  tone?: Tone;
}) {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
