import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Column } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { MaintenanceItem, Vehicle } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { VehicleGate } from '../../vehicles/components/VehicleGate';
import { useMaintenanceItems } from '../api/maintenanceItems';
import { PendingItemCard } from '../components/PendingItemCard';
import { getItemProgress, getItemStatus } from '../utils/itemStatus';

function MaintenanceItems({
  vehicle,
  items,
}: {
  vehicle: Vehicle;
  items: MaintenanceItem[];
}) {
  const { t } = useTranslation();
  const { formatDate, formatKilometers } = useFormatters();
  const navigation = useAppNavigation();
  const openEditor = (itemId: string) =>
    navigation.navigate('MaintenanceEditor', { vehicleId: vehicle.id, itemId });
  const getPriority = (item: MaintenanceItem) =>
    Number(getItemStatus(item, vehicle).isDue) + getItemProgress(item, vehicle);
  const pendingItems = items
    .filter(item => !item.doneAt)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const doneItems = items
    .flatMap(({ id, title, doneAt }) => (doneAt ? { id, title, doneAt } : []))
    .sort((first, second) => second.doneAt - first.doneAt);

  return (
    <>
      <Card>
        <ListRow
          icon="counter"
          title={formatKilometers(Math.floor(vehicle.odometerKm))}
          subtitle={t('maintenance.odometerOf', { alias: vehicle.alias })}
          onPress={() =>
            navigation.navigate('EditVehicle', { vehicleId: vehicle.id })
          }
        />
      </Card>
      {items.length === 0 && (
        <EmptyState
          icon="wrench-clock"
          title={t('maintenance.emptyTitle')}
          message={t('maintenance.reminderHint')}
        />
      )}
      {pendingItems.length > 0 && (
        <Section title={t('maintenance.pending')}>
          <Column gap="md">
            {pendingItems.map(item => (
              <PendingItemCard
                key={item.id}
                item={item}
                vehicle={vehicle}
                onEdit={() => openEditor(item.id)}
              />
            ))}
          </Column>
        </Section>
      )}
      {doneItems.length > 0 && (
        <Section title={t('maintenance.done')}>
          <RowGroup>
            {doneItems.map(({ id, title, doneAt }) => (
              <ListRow
                key={id}
                icon="check"
                tone="success"
                title={title}
                subtitle={formatDate(doneAt)}
                onPress={() => openEditor(id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function MaintenanceScreen({
  route,
  navigation,
}: ScreenProps<'Maintenance'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const result = useMaintenanceItems(vehicleId);
  return (
    <VehicleGate vehicleId={vehicleId}>
      {vehicle => (
        <Screen
          title={t('maintenance.title')}
          footer={
            <SubmitButton
              variant="outline"
              icon="plus"
              label={t('maintenance.new')}
              onPress={() =>
                navigation.navigate('MaintenanceEditor', { vehicleId })
              }
            />
          }
        >
          <QueryContent result={result}>
            {items => <MaintenanceItems vehicle={vehicle} items={items} />}
          </QueryContent>
        </Screen>
      )}
    </VehicleGate>
  );
}
