import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { DateTimeInputProps } from '../../src/shared/types/services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={label}
      defaultValue={format(value, PATTERNS[mode])}
      onChange={({ target }) =>
        target.value && onChange(parse(target.value, PATTERNS[mode], value))
      }
    />
  );
}
