import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { MapScreen } from '../../../shared/components/map/MapScreen';
import { PlaceholderScreen } from '../../../shared/components/QueryContent';
import { UnavailableScreen } from '../../../shared/components/UnavailableScreen';
import { colors } from '../../../shared/constants/theme';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Trip } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { capitalizeText, formatTime } from '../../../shared/utils/formatters';
import { getEnclosingRegion } from '../../../shared/utils/mapRegions';
import { useTripChunks, useTripsOfDay } from '../api/trips';
import { RouteLayers } from '../components/RouteLayers';
import { ScrubberMarker, TripScrubber } from '../components/TripScrubber';
import { TripStatistics } from '../components/TripStatistics';
import { buildTripRoute } from '../utils/tripRoute';
import { describeEndpoints } from '../utils/tripText';

function TripDetail({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isOnline = useIsOnline();
  const chunks = useTripChunks(trip);
  const route = useMemo(
    () => (chunks.data?.length ? buildTripRoute(trip, chunks.data) : null),
    [trip, chunks.data],
  );
  const region = useMemo(
    () => getEnclosingRegion([...trip.outline, ...(route?.lines.flat() ?? [])]),
    [trip.outline, route],
  );
  const [selectionStore] = useState(() =>
    createStore<{ index: number | null }>(() => ({ index: null })),
  );
  const scrubberProps = route &&
    route.fixes.length > 1 && { trip, fixes: route.fixes, selectionStore };
  const isLoading = !chunks.data && isOnline && !chunks.error;

  return (
    <MapScreen
      region={region}
      isLive
      header={
        <Column>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {describeEndpoints(trip, t) ?? t('trips.trip')}
          </AppText>
          <AppText
            variant="caption"
            color="secondary"
          >{`${capitalizeText(formatDay(trip.startAt))}, ${formatTime(trip.startAt)} – ${formatTime(trip.endAt)}`}</AppText>
        </Column>
      }
      body={
        <>
          <TripStatistics trips={[trip]} />
          {scrubberProps && <TripScrubber {...scrubberProps} />}
          {isLoading && (
            <Card>
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accent}
                style={styles.loading}
              />
            </Card>
          )}
          {!scrubberProps && !isLoading && (
            <Banner
              icon="cloud-off-outline"
              message={t('trips.outlineOnly')}
              action={
                isOnline
                  ? { label: t('common.retry'), onPress: chunks.retry }
                  : undefined
              }
            />
          )}
        </>
      }
    >
      <RouteLayers trip={trip} route={route} />
      {scrubberProps && <ScrubberMarker {...scrubberProps} />}
    </MapScreen>
  );
}

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const { vehicleId, startAt } = route.params;
  const { t } = useTranslation();
  const result = useTripsOfDay(vehicleId, startAt);
  if (!result.data) {
    return <PlaceholderScreen result={result} skeleton="mapCards" />;
  }
  // A rebuild after late fixes can move the start, so the trip is found by time and not by ID.
  const trip = result.data.find(
    candidate => candidate.startAt <= startAt && startAt <= candidate.endAt,
  );
  return trip ? (
    <TripDetail trip={trip} />
  ) : (
    <UnavailableScreen
      icon="map-marker-off-outline"
      title={t('trips.missingTitle')}
      message={t('trips.missingMessage')}
    />
  );
}

const styles = StyleSheet.create({ loading: { height: 152 } });
