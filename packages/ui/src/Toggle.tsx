import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, heights, pressedLook, radius, spacing } from './tokens';

interface Props {
  label: string;
  spokenLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit. */
export function Toggle({
  label,
  spokenLabel,
  value,
  onChange,
  disabled,
}: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={spokenLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && pressedLook]}
    >
      <Text variant="strong" fill>
        {label}
      </Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: heights.tappable,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
