import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { pressedLook, spacing } from './tokens';

interface Props {
  title: string;
  icon?: IconName;
  children?: ReactNode;
  /** Without it, the row only shows its content. */
  onPress?: () => void;
}

export function LinkRow({ title, icon, children, onPress }: Props) {
  return (
    <Pressable
      role={onPress && 'button'}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && onPress && pressedLook]}
    >
      {icon && <Icon name={icon} color="text" size={22} />}
      <Column gap="xs" fill>
        <Text variant="strong">{title}</Text>
        {children}
      </Column>
      {onPress && <Icon name="chevron-forward" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
