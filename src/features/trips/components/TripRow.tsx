import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { ListRow } from '../../../shared/components/ListRow';
import {
  ProjectedLines,
  ProjectionContext,
} from '../../../shared/components/map/projectedLayers';
import { colors, radii } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Trip } from '../../../shared/types/documents';
import { formatSpeed, formatTime } from '../../../shared/utils/formatters';
import {
  fitCamera,
  getEnclosingRegion,
} from '../../../shared/utils/mapRegions';
import { isOverLimit } from '../utils/tripRoute';
import { describeEndpoints } from '../utils/tripText';

const THUMBNAIL_SIZE = { width: 56, height: 56 };
const THUMBNAIL_MARGIN = 10;

function RouteThumbnail({ outline }: Pick<Trip, 'outline'>) {
  const camera = fitCamera(
    getEnclosingRegion(outline),
    THUMBNAIL_SIZE,
    THUMBNAIL_MARGIN,
  );
  return (
    <View style={styles.thumbnail}>
      <ProjectionContext value={{ camera, size: THUMBNAIL_SIZE }}>
        <ProjectedLines lines={[outline]} color={colors.accent} />
      </ProjectionContext>
    </View>
  );
}

export function TripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatKilometers } = useFormatters();
  const navigation = useAppNavigation();
  const hasOverspeed = isOverLimit(trip.maxSpeedKmh, trip);
  return (
    <ListRow
      leading={<RouteThumbnail outline={trip.outline} />}
      title={`${formatTime(trip.startAt)} – ${formatTime(trip.endAt)}`}
      subtitle={[describeEndpoints(trip, t), formatKilometers(trip.km)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Chip
          tone={hasOverspeed ? 'warning' : 'secondary'}
          icon={hasOverspeed ? 'alert' : undefined}
          label={formatSpeed(trip.maxSpeedKmh)}
        />
      }
      hasChevron={false}
      onPress={() =>
        navigation.navigate('TripDetail', {
          vehicleId: trip.vehicleId,
          startAt: trip.startAt,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.mapGround,
  },
});
