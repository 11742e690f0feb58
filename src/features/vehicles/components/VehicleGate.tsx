import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OfflineBanner,
  PlaceholderScreen,
} from '../../../shared/components/QueryContent';
import {
  ServiceInactiveScreen,
  UnavailableScreen,
} from '../../../shared/components/UnavailableScreen';
import { useHasService } from '../../../shared/hooks/useAccount';
import type { Vehicle } from '../../../shared/types/documents';
import { useVehicle, useVehicleIds } from '../api/vehicles';

interface VehicleGateProps {
  vehicleId: string;
  children(vehicle: Vehicle): ReactNode;
}

/** Renders a vehicle's screen, or else the loading, suspended or unlinked state. */
export function VehicleGate({ vehicleId, children }: VehicleGateProps) {
  const { t } = useTranslation();
  const hasService = useHasService('auto');
  const result = useVehicle(vehicleId);
  if (hasService === false) {
    return <ServiceInactiveScreen />;
  }
  if (result.data === undefined) {
    return <PlaceholderScreen result={result} skeleton="mapCards" />;
  }
  if (result.data === null) {
    return (
      <UnavailableScreen
        icon="car-off"
        title={t('vehicles.unlinkedTitle')}
        message={t('vehicles.unlinkedMessage')}
      />
    );
  }
  return children(result.data);
}

export function VehicleOfflineBanner() {
  return <OfflineBanner result={useVehicleIds()} />;
}
