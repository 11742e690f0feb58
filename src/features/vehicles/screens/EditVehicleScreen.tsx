import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import {
  useCallable,
  useClosingCallable,
} from '../../../shared/hooks/useCallable';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Vehicle } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { VehicleFields, vehicleFormSchema } from '../components/VehicleFields';
import { VehicleGate } from '../components/VehicleGate';

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }) {
  const { id: vehicleId, alias, plate, type } = vehicle;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: {
      alias,
      plate,
      type,
      odometerKm: formatNumber(Math.floor(vehicle.odometerKm)),
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const updateVehicle = useClosingCallable('updateVehicle');
  const unlinkVehicle = useCallable('unlinkVehicle', {
    onSuccess: () => navigation.popToTop(),
  });
  // Resending an unchanged reading would discard the distance driven while the form was open.
  const submitForm = form.handleSubmit(({ odometerKm, ...details }) =>
    updateVehicle.mutate({
      vehicleId,
      ...details,
      ...(dirtyFields.odometerKm && { odometerKm }),
    }),
  );

  return (
    <Screen
      title={t('vehicles.editTitle')}
      footer={
        <SubmitButton
          label={t('common.save')}
          request={updateVehicle}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <VehicleFields />
      </FormProvider>
      <ConfirmButton
        icon="link-variant-off"
        label={t('vehicles.unlink')}
        title={t('vehicles.unlinkTitle', { alias })}
        message={t('vehicles.unlinkMessage')}
        confirmLabel={t('vehicles.unlinkConfirm')}
        request={unlinkVehicle}
        onConfirm={() => unlinkVehicle.mutate({ vehicleId })}
      />
      <DiscardGuard
        isDirty={isDirty}
        requests={[updateVehicle, unlinkVehicle]}
      />
    </Screen>
  );
}

export function EditVehicleScreen({ route }: ScreenProps<'EditVehicle'>) {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {vehicle => <EditVehicleForm vehicle={vehicle} />}
    </VehicleGate>
  );
}
