import { useTranslation } from 'react-i18next';
import { CountdownText } from '../../../shared/components/TimeText';
import { formatDuration } from '../../../shared/utils/formatters';

/** Renders a bare string, so it goes inside AppText. */
export function TimeLeftText({ endsAt }: { endsAt: number | null }) {
  const { t } = useTranslation();
  if (endsAt === null) {
    return t('tracking.unlimited');
  }
  return (
    <CountdownText
      endsAt={endsAt}
      formatText={remainingMs =>
        t('sharing.timeLeft', { duration: formatDuration(remainingMs) })
      }
    />
  );
}
