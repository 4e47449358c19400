import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { Dialog } from './Dialog';
import { controlStyle, Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { pressedLook } from './tokens';

interface Props extends FieldProps {
  /** The value in words. */
  summary: string;
  /** Where the calendar opens. */
  date: Date;
  earliest: Date;
  withTime?: boolean;
  /** The words for "no date". Without them, a date is required. */
  clearLabel?: string;
  onChange: (date: Date | null) => void;
}

export function DateField({
  summary,
  date,
  earliest,
  withTime,
  clearLabel,
  onChange,
  ...field
}: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);
  const close = () => setDraft(null);
  function choose(chosen: Date | null) {
    onChange(chosen);
    close();
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={t('common.labelled', {
          label: field.label,
          value: summary,
        })}
        onPress={() => setDraft(date < earliest ? earliest : date)}
        style={({ pressed }) => [
          controlStyle(field.error),
          styles.control,
          pressed && pressedLook,
        ]}
      >
        <Text fill>{summary}</Text>
        <Icon name="calendar-outline" />
      </Pressable>
      {draft && (
        <Dialog title={field.label} onClose={close}>
          <Calendar
            date={draft}
            earliest={earliest}
            withTime={withTime}
            onChange={setDraft}
          />
          <Row wrap>
            <Button
              compact
              variant="secondary"
              label={t('common.cancel')}
              onPress={close}
            />
            {clearLabel && (
              <Button
                compact
                variant="secondary"
                label={clearLabel}
                onPress={() => choose(null)}
              />
            )}
            <Button
              compact
              label={t('common.done')}
              onPress={() => choose(draft)}
            />
          </Row>
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
});
