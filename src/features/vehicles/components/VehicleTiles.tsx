import { useTranslation } from 'react-i18next';
import { MAX_ZONE_COUNT } from '../../../../contracts/zones';
import { Row } from '../../../shared/components/Layout';
import { Tile } from '../../../shared/components/Tile';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { Vehicle } from '../../../shared/types/documents';
import { formatSpeed } from '../../../shared/utils/formatters';
import { useMaintenanceItems } from '../../maintenance/api/maintenanceItems';
import { getItemStatus } from '../../maintenance/utils/itemStatus';
import { useTripsOfDay } from '../../trips/api/trips';

export function VehicleTiles({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { vehicleId: vehicle.id };
  const tripCount = useTripsOfDay(vehicle.id, Date.now()).data?.length;
  const dueCount = useMaintenanceItems(vehicle.id).data?.filter(
    item => !item.doneAt && getItemStatus(item, vehicle).isDue,
  ).length;
  return (
    <Row>
      <Tile
        icon="map-marker-radius"
        title={t('vehicles.tiles.zones')}
        caption={`${vehicle.zones.length}/${MAX_ZONE_COUNT}`}
        onPress={() => navigation.navigate('Zones', params)}
      />
      <Tile
        icon="speedometer"
        title={t('vehicles.tiles.speed')}
        caption={
          vehicle.speedLimitOn
            ? formatSpeed(vehicle.speedLimitKmh)
            : t('vehicles.tiles.noLimit')
        }
        onPress={() => navigation.navigate('SpeedLimit', params)}
      />
      <Tile
        icon="map-marker-path"
        title={t('vehicles.tiles.trips')}
        caption={
          tripCount === undefined
            ? '–'
            : t('vehicles.tiles.tripsToday', { count: tripCount })
        }
        onPress={() => navigation.navigate('TripHistory', params)}
      />
      <Tile
        icon="wrench"
        title={t('vehicles.tiles.maintenance')}
        caption={
          dueCount === undefined
            ? '–'
            : t('vehicles.tiles.due', { count: dueCount })
        }
        captionColor={dueCount ? 'warning' : 'secondary'}
        onPress={() => navigation.navigate('Maintenance', params)}
      />
    </Row>
  );
}
