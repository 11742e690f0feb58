import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { MapPin } from '../../../shared/components/map/MapPin';
import type { Vehicle } from '../../../shared/types/documents';
import { useVehicleStatus } from '../hooks/useVehicleStatus';

export const VEHICLE_ICONS = { car: 'car', moto: 'motorbike' } as const;

const STATUS_STYLES = {
  parked: { tone: 'accent', icon: 'parking' },
  moving: { tone: 'success', icon: 'navigation' },
  offline: { tone: 'secondary', icon: 'signal-off' },
} as const;

export function VehicleStatusChip({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const status = useVehicleStatus(vehicle);
  return (
    <Chip label={t(`vehicles.status.${status}`)} {...STATUS_STYLES[status]} />
  );
}

export function VehiclePin({
  vehicle,
  isAlert,
}: {
  vehicle: Vehicle;
  isAlert?: boolean;
}) {
  const { tone } = STATUS_STYLES[useVehicleStatus(vehicle)];
  return (
    <MapPin
      name={vehicle.alias}
      icon={VEHICLE_ICONS[vehicle.type]}
      tone={isAlert ? 'danger' : tone}
    />
  );
}
