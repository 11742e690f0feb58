import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CallButton } from '../../../shared/components/CallButtons';
import { Column, Row } from '../../../shared/components/Layout';
import { MapScreen } from '../../../shared/components/map/MapScreen';
import { MovingMarker } from '../../../shared/components/map/MovingMarker';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useOperationsPhone } from '../../../shared/hooks/useDialer';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useRegionAround } from '../../../shared/hooks/useRegionAround';
import type { Vehicle } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatSpeed } from '../../../shared/utils/formatters';
import { useUnreadTheftAlertIds } from '../../notifications/api/notifications';
import { ZoneLayers } from '../../zones/components/ZoneLayers';
import { LicensePlate } from '../components/LicensePlate';
import { ParkedModeCard } from '../components/ParkedModeCard';
import { ReportTheftButton } from '../components/ReportTheftButton';
import { VehicleBanners } from '../components/VehicleBanners';
import { VehicleGate } from '../components/VehicleGate';
import { VehiclePin, VehicleStatusChip } from '../components/VehicleIndicators';
import { VehicleTiles } from '../components/VehicleTiles';
import { useVehicleStatus } from '../hooks/useVehicleStatus';

function VehicleHeader({ vehicle }: { vehicle: Vehicle }) {
  const { formatKilometers } = useFormatters();
  const isMoving = useVehicleStatus(vehicle) === 'moving';
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {vehicle.alias}
          </AppText>
        </Column>
        <VehicleStatusChip vehicle={vehicle} />
      </Row>
      <Row>
        <LicensePlate plate={vehicle.plate} />
        <Column fill>
          <AppText variant="caption" color="secondary">
            {formatKilometers(Math.floor(vehicle.odometerKm))}
          </AppText>
        </Column>
        {isMoving && vehicle.lastFix && (
          <AppText variant="captionBold">
            {formatSpeed(vehicle.lastFix.speedKmh)}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

function VehicleMap({
  vehicle,
  theftNotificationId,
}: {
  vehicle: Vehicle;
  theftNotificationId?: string;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const operationsPhone = useOperationsPhone();
  const region = useRegionAround(vehicle.lastFix);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [alertId = theftNotificationId] = useUnreadTheftAlertIds(vehicle.id);
  const hasAlert = alertId !== undefined;
  const wasOpenedByAlert = theftNotificationId !== undefined;

  return (
    <MapScreen
      region={region}
      isLive
      tone={hasAlert ? 'danger' : 'accent'}
      onLoadStateChange={setHasMapFailed}
      banners={
        <VehicleBanners
          vehicle={vehicle}
          theftNotificationId={alertId}
          hasMapFailed={hasMapFailed}
        />
      }
      header={<VehicleHeader vehicle={vehicle} />}
      body={
        <>
          <ParkedModeCard vehicle={vehicle} />
          {!wasOpenedByAlert && (
            <>
              <VehicleTiles vehicle={vehicle} />
              <Row>
                <Button
                  fill
                  variant="link"
                  icon="pencil-outline"
                  label={t('common.edit')}
                  onPress={() =>
                    navigation.navigate('EditVehicle', {
                      vehicleId: vehicle.id,
                    })
                  }
                />
                <ReportTheftButton
                  fill
                  variant="dangerLink"
                  vehicle={vehicle}
                />
              </Row>
            </>
          )}
        </>
      }
      footer={
        <>
          <CallButton
            phoneNumber={operationsPhone}
            variant="danger"
            label={t('theft.callRecovery')}
          />
          {wasOpenedByAlert && (
            <ReportTheftButton variant="secondary" vehicle={vehicle} />
          )}
        </>
      }
    >
      <ZoneLayers zones={vehicle.zones} />
      {vehicle.lastFix && (
        <MovingMarker position={vehicle.lastFix}>
          <VehiclePin vehicle={vehicle} isAlert={hasAlert} />
        </MovingMarker>
      )}
    </MapScreen>
  );
}

export function VehicleMapScreen({ route }: ScreenProps<'VehicleMap'>) {
  const { vehicleId, theftNotificationId } = route.params;
  return (
    <VehicleGate vehicleId={vehicleId}>
      {vehicle => (
        <VehicleMap
          vehicle={vehicle}
          theftNotificationId={theftNotificationId}
        />
      )}
    </VehicleGate>
  );
}
