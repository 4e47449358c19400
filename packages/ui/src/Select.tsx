import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Button } from './Button';
import { controlStyle, Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionRow, type Option } from './OptionRow';
import { Text } from './Text';
import { colors, radius, spacing, typography } from './tokens';

interface PickerProps<Value> extends FieldProps {
  options: Option<Value>[];
  chosen: Value[];
  /** What the closed picker shows. */
  summary: string;
  onPick: (value: Value) => void;
  multiple?: boolean;
}

/** The dropdown has no roles of its own, so its text and rows carry them. */
export function Picker<Value extends string>({
  options,
  chosen,
  summary,
  onPick,
  multiple,
  ...field
}: PickerProps<Value>) {
  const { t } = useTranslation();
  const dropdown = useRef<IDropdownRef>({ open() {}, close() {} });
  const close = () => dropdown.current.close();
  function pick({ value }: Option<Value>) {
    onPick(value);
    if (!multiple) close();
  }

  return (
    <Field {...field}>
      <Dropdown
        ref={dropdown}
        mode="modal"
        data={options}
        labelField="label"
        valueField="value"
        onChange={pick}
        autoScroll={false}
        placeholder={summary}
        selectedTextProps={{
          role: 'button',
          'aria-label': t('common.labelled', {
            label: field.label,
            value: summary,
          }),
        }}
        renderRightIcon={() => <Icon name="chevron-down" />}
        renderItem={(option: Option<Value>) => (
          <OptionRow
            role={multiple ? 'checkbox' : 'radio'}
            option={option}
            checked={chosen.includes(option.value)}
            onPress={() => pick(option)}
          />
        )}
        flatListProps={{
          role: 'group',
          accessibilityLabel: field.label,
          ListHeaderComponent: (
            <Text variant="heading" style={styles.title}>
              {field.label}
            </Text>
          ),
          ListFooterComponent: multiple ? (
            <Button variant="quiet" label={t('common.done')} onPress={close} />
          ) : null,
        }}
        backgroundColor={colors.scrim}
        style={controlStyle(field.error)}
        placeholderStyle={styles.summary}
        containerStyle={styles.list}
      />
    </Field>
  );
}

interface SelectProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  value,
  onChange,
  ...picker
}: SelectProps<Value>) {
  const summary =
    picker.options.find((option) => option.value === value)?.label ?? '';
  return (
    <Picker {...picker} chosen={[value]} summary={summary} onPick={onChange} />
  );
}

const styles = StyleSheet.create({
  summary: { ...typography.body, color: colors.text, paddingVertical: 11 },
  title: { padding: spacing.md },
  list: {
    // On a large screen the library would squeeze it in below the field.
    position: 'absolute',
    top: '15%',
    alignSelf: 'center',
    width: 288,
    maxHeight: '70%',
    borderRadius: radius.card,
    padding: spacing.xs,
  },
});
