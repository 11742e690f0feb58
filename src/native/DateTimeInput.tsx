import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '../shared/components/Button';
import { colors } from '../shared/constants/theme';
import { useFormatters, useLanguage } from '../shared/hooks/useFormatters';
import type { DateTimeInputProps } from '../shared/types/services';
import { formatTime } from '../shared/utils/formatters';

/** The system's picker: a dialog on Android, a compact control on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        label={mode === 'date' ? formatDate(value) : formatTime(value)}
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })
        }
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant="dark"
      locale={language}
      accentColor={colors.accent}
    />
  );
}
