import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import type { Vehicle } from '../../../shared/types/documents';
import { useVehicleStatus } from '../hooks/useVehicleStatus';

export function ParkedModeCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setParkedMode = useCallable('setParkedMode', {
    onError: useErrorText().showErrorToast,
  });
  const isUnmonitored =
    useVehicleStatus(vehicle) === 'offline' && vehicle.parked;
  const hint = t(
    isUnmonitored ? 'vehicles.parkedModeNoSignal' : 'vehicles.parkedModeHint',
  );
  const activeTone = isUnmonitored ? 'warning' : 'success';
  return (
    <Card>
      <SwitchRow
        icon="shield-car"
        tone={vehicle.parked ? activeTone : 'secondary'}
        title={t('vehicles.parkedMode')}
        subtitle={isOnline ? hint : t('common.connectionRequired')}
        isOn={vehicle.parked}
        disabled={!isOnline || setParkedMode.isPending}
        onChange={parked =>
          setParkedMode.mutate({ vehicleId: vehicle.id, parked })
        }
      />
    </Card>
  );
}
