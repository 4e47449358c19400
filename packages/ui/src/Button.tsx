import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, heights, pressedLook, radius, spacing } from './tokens';

const INK = {
  primary: 'onColor',
  dark: 'onColor',
  destructive: 'onColor',
  secondary: 'text',
  danger: 'danger',
  quiet: 'primary',
} as const;

interface Props {
  label: string;
  /** For screen readers, where the label alone would be ambiguous. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Sized for a driver's thumb. */
  large?: boolean;
  /** Shares a row with other buttons. */
  compact?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  large,
  compact,
}: Props) {
  const ink = INK[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        large && styles.large,
        compact && styles.compact,
        disabled && styles.disabled,
        pressed && pressedLook,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={large ? 26 : 20} />
      )}
      <Text
        variant={large ? 'title' : compact ? 'label' : 'strong'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
}: Required<Pick<Props, 'icon' | 'label' | 'onPress'>>) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.iconOnly, pressed && pressedLook]}
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}

const outlined = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  dark: { backgroundColor: colors.text },
  destructive: { backgroundColor: colors.danger },
  secondary: outlined,
  danger: outlined,
  quiet: { minHeight: heights.tappable },
  large: { minHeight: heights.open },
  compact: { minHeight: heights.tappable, flexGrow: 1 },
  disabled: { opacity: 0.45 },
  iconOnly: {
    width: heights.tappable,
    height: heights.tappable,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
