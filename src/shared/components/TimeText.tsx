import { SECOND_MS } from '../../../contracts/time';
import { useAge } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';
import { formatCountdown } from '../utils/formatters';

// These render bare strings, so they go inside AppText. Each tick re-renders nothing else.

export function AgeText({
  time,
  formatText,
}: {
  time: number;
  formatText(age: string): string;
}) {
  return formatText(useAge(time));
}

export function CountdownText({
  endsAt,
  formatText = formatCountdown,
}: {
  endsAt: number;
  formatText?(remainingMs: number): string;
}) {
  return formatText(endsAt - useNow(SECOND_MS));
}
