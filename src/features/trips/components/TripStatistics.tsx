import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Column, Row } from '../../../shared/components/Layout';
import type { ColorName } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Trip } from '../../../shared/types/documents';
import { formatDuration, formatSpeed } from '../../../shared/utils/formatters';
import { isOverLimit } from '../utils/tripRoute';

function Statistic({
  value,
  label,
  color,
}: {
  value: string;
  label: string;
  color?: ColorName;
}) {
  return (
    <Column accessible fill>
      <AppText
        variant="heading"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Column>
  );
}

/** The totals of one trip or of a day's trips. */
export function TripStatistics({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const { formatKilometers } = useFormatters();
  const totalKm = trips.reduce((sum, trip) => sum + trip.km, 0);
  const totalDurationMs = trips.reduce(
    (sum, trip) => sum + trip.endAt - trip.startAt,
    0,
  );
  const maxSpeedKmh = Math.max(...trips.map(trip => trip.maxSpeedKmh));
  const hasOverspeed = trips.some(trip => isOverLimit(trip.maxSpeedKmh, trip));
  return (
    <Row>
      <Statistic
        value={formatKilometers(totalKm)}
        label={t('trips.distance')}
      />
      <Statistic
        value={formatDuration(totalDurationMs)}
        label={t('trips.duration')}
      />
      <Statistic
        value={formatSpeed(maxSpeedKmh)}
        label={t('trips.maxSpeed')}
        color={hasOverspeed ? 'warning' : 'primary'}
      />
    </Row>
  );
}
