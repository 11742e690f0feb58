import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { TRIP_RETENTION_DAYS } from '../../../../contracts/trips';
import { Card, CardSegment } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Column } from '../../../shared/components/Layout';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ScreenProps } from '../../../shared/types/navigation';
import { VehicleGate } from '../../vehicles/components/VehicleGate';
import { useTripsOfDay } from '../api/trips';
import { DayPicker } from '../components/DayPicker';
import { TripRow } from '../components/TripRow';
import { TripStatistics } from '../components/TripStatistics';

function TripList({ vehicleId, dayMs }: { vehicleId: string; dayMs: number }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const result = useTripsOfDay(vehicleId, dayMs);
  return (
    <QueryContent result={result}>
      {trips =>
        trips.length === 0 ? (
          <EmptyState
            icon="map-marker-path"
            title={t('trips.emptyTitle')}
            message={t('trips.emptyMessage')}
          />
        ) : (
          <FlatList
            data={trips}
            keyExtractor={trip => trip.id}
            ListHeaderComponent={
              <Column gap="md" style={styles.header}>
                <Card isPadded>
                  <TripStatistics trips={trips} />
                </Card>
                <Section title={formatDay(dayMs)} />
              </Column>
            }
            renderItem={({ item, index }) => (
              <CardSegment index={index} itemCount={trips.length}>
                <TripRow trip={item} />
              </CardSegment>
            )}
            contentContainerStyle={styles.list}
          />
        )
      }
    </QueryContent>
  );
}

export function TripHistoryScreen({ route }: ScreenProps<'TripHistory'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const [dayMs, setDayMs] = useState(() => startOfToday().getTime());
  // Created outside the gate's callback, so that a fix does not re-render the list.
  const screen = (
    <Screen
      title={t('trips.title')}
      isScrollable={false}
      headerRight={
        <Chip
          tone="secondary"
          label={t('common.lastDays', { count: TRIP_RETENTION_DAYS })}
        />
      }
    >
      <DayPicker selectedDayMs={dayMs} onChange={setDayMs} />
      <TripList key={dayMs} vehicleId={vehicleId} dayMs={dayMs} />
    </Screen>
  );
  return <VehicleGate vehicleId={vehicleId}>{() => screen}</VehicleGate>;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  list: { paddingBottom: spacing.lg },
});
