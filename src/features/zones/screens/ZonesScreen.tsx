import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Zone } from '../../../../contracts/zones';
import { Card, RowGroup } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { MapThumbnail } from '../../../shared/components/map/MapThumbnail';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ScreenProps } from '../../../shared/types/navigation';
import { getEnclosingRegion } from '../../../shared/utils/mapRegions';
import {
  VehicleGate,
  VehicleOfflineBanner,
} from '../../vehicles/components/VehicleGate';
import { ZoneCountChip } from '../components/ZoneCountChip';

function getAlertMode({ onEnter, onExit }: Zone) {
  if (onEnter) {
    return onExit ? 'both' : 'enter';
  }
  return onExit ? 'exit' : 'none';
}

export function ZonesScreen({ route, navigation }: ScreenProps<'Zones'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <VehicleGate vehicleId={vehicleId}>
      {({ zones }) => (
        <Screen
          title={t('zones.title')}
          headerRight={<ZoneCountChip zoneCount={zones.length} />}
          footer={
            <SubmitButton
              variant="outline"
              icon="plus"
              label={t('zones.new')}
              onPress={() => navigation.navigate('ZoneEditor', { vehicleId })}
            />
          }
        >
          <VehicleOfflineBanner />
          {zones.length === 0 ? (
            <EmptyState
              icon="map-marker-radius"
              title={t('zones.emptyTitle')}
              message={t('zones.emptyMessage')}
            />
          ) : (
            <>
              <Card>
                <MapThumbnail
                  region={getEnclosingRegion(zones)}
                  circles={zones}
                  style={styles.overview}
                />
              </Card>
              <RowGroup>
                {zones.map(zone => (
                  <ListRow
                    key={zone.id}
                    icon="map-marker-radius"
                    title={zone.name}
                    subtitle={`${formatDistance(zone.radiusM)} · ${t(`zones.alertModes.${getAlertMode(zone)}`)}`}
                    onPress={() =>
                      navigation.navigate('ZoneEditor', {
                        vehicleId,
                        zoneId: zone.id,
                      })
                    }
                  />
                ))}
              </RowGroup>
            </>
          )}
        </Screen>
      )}
    </VehicleGate>
  );
}

const styles = StyleSheet.create({ overview: { height: 190 } });
