import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { MaintenanceItem, Vehicle } from '../../../shared/types/documents';
import { getItemProgress, getItemStatus } from '../utils/itemStatus';

interface PendingItemCardProps {
  item: MaintenanceItem;
  vehicle: Vehicle;
  onEdit(): void;
}

export function PendingItemCard({
  item,
  vehicle,
  onEdit,
}: PendingItemCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatKilometers } = useFormatters();
  const isOnline = useIsOnline();
  const completeItem = useCallable('completeMaintenanceItem', {
    onError: useErrorText().showErrorToast,
  });

  const { isDue, remaining, unit } = getItemStatus(item, vehicle);
  const dueTone = remaining < 0 ? 'danger' : 'warning';
  const tone = isDue ? dueTone : 'accent';
  const remainingText =
    unit === 'km'
      ? t('maintenance.inDistance', { distance: formatKilometers(remaining) })
      : t('maintenance.inDays', { count: remaining });
  const dueValues = [
    item.dueDate && formatDate(parseISO(item.dueDate)),
    item.dueKm &&
      t('maintenance.atReading', { distance: formatKilometers(item.dueKm) }),
  ];

  return (
    <Card>
      <ListRow
        icon="wrench"
        tone={tone}
        title={item.title}
        subtitle={dueValues.filter(Boolean).join(' · ')}
        trailing={
          <Chip
            tone={isDue ? dueTone : 'secondary'}
            label={remaining < 0 ? t('maintenance.overdue') : remainingText}
          />
        }
        hasChevron={false}
        onPress={onEdit}
      />
      <Row gap="md" style={styles.actions}>
        <View style={styles.track}>
          <View
            style={[
              styles.progress,
              {
                width: `${getItemProgress(item, vehicle) * 100}%`,
                backgroundColor: colors[tone],
              },
            ]}
          />
        </View>
        <Button
          variant="secondary"
          icon="check"
          label={t('maintenance.markDone')}
          disabled={!isOnline}
          isLoading={completeItem.isPending}
          onPress={() =>
            completeItem.mutate({ vehicleId: vehicle.id, itemId: item.id })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  track: { flex: 1, borderRadius: radii.full, backgroundColor: colors.track },
  progress: { height: 6, minWidth: 6, borderRadius: radii.full },
});
