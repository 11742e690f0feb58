import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findZoneAt } from '../../../../contracts/zones';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { MapThumbnail } from '../../../shared/components/map/MapThumbnail';
import { AgeText } from '../../../shared/components/TimeText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { Vehicle } from '../../../shared/types/documents';
import { capitalizeText, formatSpeed } from '../../../shared/utils/formatters';
import { getRegionAround } from '../../../shared/utils/mapRegions';
import { useUnreadTheftAlertIds } from '../../notifications/api/notifications';
import { useVehicle } from '../api/vehicles';
import { useVehicleStatus } from '../hooks/useVehicleStatus';
import { LicensePlate } from './LicensePlate';
import { VehiclePin, VehicleStatusChip } from './VehicleIndicators';

const THUMBNAIL_RADIUS_M = 200;

function ProtectionChip({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isProtected = useVehicleStatus(vehicle) === 'parked' && vehicle.parked;
  const hasTheftAlert = useUnreadTheftAlertIds(vehicle.id).length > 0;
  if (hasTheftAlert) {
    return (
      <Chip tone="danger" icon="car-emergency" label={t('theft.suspected')} />
    );
  }
  return (
    isProtected && (
      <Chip
        tone="success"
        icon="shield-check"
        label={t('vehicles.protected')}
      />
    )
  );
}

function VehicleThumbnail({ vehicle }: { vehicle: Vehicle }) {
  if (!vehicle.lastFix) {
    return (
      <View style={[styles.map, styles.emptyMap]}>
        <VehiclePin vehicle={vehicle} />
      </View>
    );
  }
  return (
    <>
      <MapThumbnail
        region={getRegionAround(vehicle.lastFix, THUMBNAIL_RADIUS_M)}
        circles={vehicle.zones}
        style={styles.map}
      >
        <VehiclePin vehicle={vehicle} />
      </MapThumbnail>
      <View style={styles.protectionChip}>
        <ProtectionChip vehicle={vehicle} />
      </View>
    </>
  );
}

function LastFixText({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const status = useVehicleStatus(vehicle);
  const { lastFix } = vehicle;
  if (!lastFix) {
    return t('vehicles.noPosition');
  }
  const zone = findZoneAt(vehicle.zones, lastFix);
  const prefix =
    status === 'moving'
      ? formatSpeed(lastFix.speedKmh)
      : zone && t('vehicles.atZone', { zoneName: zone.name });
  return (
    <AgeText
      time={lastFix.ts}
      formatText={age => (prefix ? `${prefix} · ${age}` : capitalizeText(age))}
    />
  );
}

export function VehicleCard({ vehicleId }: { vehicleId: string }) {
  const navigation = useAppNavigation();
  const vehicle = useVehicle(vehicleId).data;
  if (!vehicle) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('VehicleMap', { vehicleId })}>
      <Card>
        <VehicleThumbnail vehicle={vehicle} />
        <Row style={styles.details}>
          <Column fill gap="xs">
            <Row style={styles.identity}>
              <AppText
                variant="bodyBold"
                numberOfLines={1}
                style={styles.alias}
              >
                {vehicle.alias}
              </AppText>
              <LicensePlate plate={vehicle.plate} />
            </Row>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              <LastFixText vehicle={vehicle} />
            </AppText>
          </Column>
          <VehicleStatusChip vehicle={vehicle} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { height: 124 },
  emptyMap: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mapGround,
  },
  protectionChip: { position: 'absolute', top: 10, left: 10 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  identity: { flexWrap: 'wrap', rowGap: 0 },
  alias: { flexShrink: 1 },
});
