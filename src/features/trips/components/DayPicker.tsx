import { isToday } from 'date-fns/isToday';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { TRIP_RETENTION_DAYS } from '../../../../contracts/trips';
import { OptionButton } from '../../../shared/components/OptionGroup';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface DayPickerProps {
  selectedDayMs: number;
  onChange(dayMs: number): void;
}

/** Offers today and the 29 days before it. */
export function DayPicker({ selectedDayMs, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormatters();
  const days = Array.from({ length: TRIP_RETENTION_DAYS }, (_, index) =>
    startOfDay(subDays(Date.now(), index)),
  );
  return (
    <FlatList
      role="radiogroup"
      aria-label={t('trips.day')}
      horizontal
      inverted
      showsHorizontalScrollIndicator={false}
      initialNumToRender={TRIP_RETENTION_DAYS}
      data={days}
      keyExtractor={day => day.toISOString()}
      renderItem={({ item: day }) => (
        <OptionButton
          overline={
            isToday(day) ? t('time.today') : formatWeekday(day, 'short')
          }
          label={String(day.getDate())}
          accessibilityLabel={formatDate(day)}
          isSelected={day.getTime() === selectedDayMs}
          onPress={() => onChange(day.getTime())}
          style={styles.day}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.days}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  days: { gap: 6, paddingHorizontal: spacing.lg },
  day: { minWidth: 50, paddingHorizontal: spacing.xs },
});
