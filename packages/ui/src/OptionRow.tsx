import { Pressable, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { Hint, Text } from './Text';
import { heights, pressedLook, spacing } from './tokens';

export interface Option<Value = string> {
  value: Value;
  label: string;
  hint?: string;
}

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  option: Option;
  role: keyof typeof MARKS;
  checked: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, checked, onPress }: Props) {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedLook]}
    >
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        color={checked ? 'primary' : 'muted'}
        size={24}
      />
      <Column fill style={styles.words}>
        <Text>{option.label}</Text>
        {option.hint && <Hint>{option.hint}</Hint>}
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: heights.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  words: { gap: 0 },
});
