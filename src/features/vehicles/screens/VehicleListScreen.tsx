import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { ServiceInactiveScreen } from '../../../shared/components/UnavailableScreen';
import { spacing } from '../../../shared/constants/theme';
import { useHasService } from '../../../shared/hooks/useAccount';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useVehicleIds } from '../api/vehicles';
import { VehicleCard } from '../components/VehicleCard';

export function VehicleListScreen({ navigation }: ScreenProps<'VehicleList'>) {
  const { t } = useTranslation();
  const hasService = useHasService('auto');
  const result = useVehicleIds();
  if (hasService === false) {
    return <ServiceInactiveScreen />;
  }
  return (
    <Screen
      title={t('vehicles.title')}
      isScrollable={false}
      footer={
        <SubmitButton
          variant="outline"
          icon="plus"
          label={t('vehicles.add')}
          onPress={() => navigation.navigate('AddVehicle')}
        />
      }
    >
      <QueryContent result={result} skeleton="mapCards">
        {vehicleIds => (
          <FlatList
            data={vehicleIds}
            keyExtractor={vehicleId => vehicleId}
            renderItem={({ item }) => <VehicleCard vehicleId={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="car-connected"
                title={t('vehicles.emptyTitle')}
                message={t('vehicles.emptyMessage')}
              />
            }
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
});
