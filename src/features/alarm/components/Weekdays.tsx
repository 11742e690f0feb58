import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Row } from '../../../shared/components/Layout';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, sizes } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { toggleItem } from '../../../shared/utils/arrays';

/** One date for each weekday, Monday first: 2024-01-01 was a Monday. */
const WEEK = Array.from(
  { length: 7 },
  (_, index) => new Date(2024, 0, 1 + index),
);

function WeekdayCircle({
  date,
  isSelected,
  size,
}: {
  date: Date;
  isSelected: boolean;
  size: number;
}) {
  const { formatWeekday } = useFormatters();
  return (
    <View
      style={[
        styles.circle,
        isSelected && styles.selected,
        { width: size, height: size },
      ]}
    >
      <AppText
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'onAccent' : 'secondary'}
      >
        {formatWeekday(date, 'narrow').toUpperCase()}
      </AppText>
    </View>
  );
}

export function WeekdaySummary({ weekdays }: { weekdays: number[] }) {
  const { formatWeekday, formatList } = useFormatters();
  const names = WEEK.filter(date => weekdays.includes(date.getDay())).map(
    date => formatWeekday(date, 'long'),
  );
  return (
    <Row aria-label={formatList(names)}>
      {WEEK.map(date => (
        <WeekdayCircle
          key={date.getDay()}
          date={date}
          isSelected={weekdays.includes(date.getDay())}
          size={32}
        />
      ))}
    </Row>
  );
}

export function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}) {
  const { formatWeekday } = useFormatters();
  return (
    <View style={styles.picker}>
      {WEEK.map(date => {
        const weekday = date.getDay();
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(date, 'long')}
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(weekdays, weekday))}
          >
            <WeekdayCircle
              date={date}
              isSelected={isSelected}
              size={sizes.touchTarget}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
  },
  selected: { backgroundColor: colors.accent },
});
