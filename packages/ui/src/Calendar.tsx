import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-ui-datepicker';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Select } from './Select';
import { colors, radius, spacing, typography } from './tokens';

const numbersBelow = (limit: number) =>
  Array.from({ length: limit }, (_, number) => ({
    value: String(number),
    label: String(number).padStart(2, '0'),
  }));

const TIME_PARTS = [
  { part: 'hours', options: numbersBelow(24) },
  { part: 'minutes', options: numbersBelow(60) },
] as const;

const ARROWS = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

interface Props {
  date: Date;
  earliest: Date;
  withTime?: boolean;
  onChange: (date: Date) => void;
}

/** The time is two lists, since the library's wheels cannot be used by screen reader. */
export function Calendar({ date, earliest, withTime, onChange }: Props) {
  const { t } = useTranslation();
  const time = {
    hours: date.getHours(),
    minutes: date.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  };
  return (
    <>
      <DatePicker
        mode="single"
        date={date}
        minDate={startOfDay(earliest)}
        firstDayOfWeek={1}
        containerHeight={288}
        onChange={(picked) => onChange(set(Number(picked.date), time))}
        components={ARROWS}
        styles={styles}
      />
      {withTime && (
        <Row>
          {TIME_PARTS.map(({ part, options }) => (
            <Column key={part} fill>
              <Select
                label={t(`common.${part}`)}
                options={options.filter(
                  (_, number) =>
                    part === 'hours' ||
                    number % 5 === 0 ||
                    number === time.minutes
                )}
                value={String(time[part])}
                onChange={(value) =>
                  onChange(set(date, { ...time, [part]: Number(value) }))
                }
              />
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}

const plain = { ...typography.body, color: colors.text };
const heading = {
  ...typography.strong,
  color: colors.text,
  paddingVertical: 10,
};
const chosen = { backgroundColor: colors.primary, borderRadius: radius.card };
const onChosen = { color: colors.onColor };

const styles = StyleSheet.create({
  day_label: plain,
  month_label: plain,
  year_label: plain,
  month_selector_label: heading,
  year_selector_label: heading,
  weekday_label: { ...typography.caption, color: colors.muted },
  button_prev: { padding: spacing.md },
  button_next: { padding: spacing.md },
  selected: chosen,
  selected_month: chosen,
  selected_year: chosen,
  selected_label: onChosen,
  selected_month_label: onChosen,
  selected_year_label: onChosen,
  disabled: { opacity: 0.35 },
});
