import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  linkVehicleSchema,
  vehicleTypeSchema,
} from '../../../../contracts/vehicles';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import { useCallable } from '../../../shared/hooks/useCallable';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useVehicleIds } from '../api/vehicles';
import { VehicleFields, vehicleFormSchema } from '../components/VehicleFields';

const formSchema = vehicleFormSchema.extend({
  activationCode: linkVehicleSchema.shape.activationCode,
});

export function AddVehicleScreen({ navigation }: ScreenProps<'AddVehicle'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      activationCode: '',
      alias: '',
      plate: '',
      type: vehicleTypeSchema.enum.car,
      odometerKm: '',
    },
  });
  const linkVehicle = useCallable('linkVehicle');
  // The reply can arrive before the listener has the new vehicle.
  const vehicleId = useVehicleIds().data?.find(
    id => id === linkVehicle.data?.vehicleId,
  );
  useEffect(() => {
    if (vehicleId) {
      navigation.replace('VehicleMap', { vehicleId });
    }
  }, [navigation, vehicleId]);

  return (
    <Screen
      title={t('vehicles.add')}
      footer={
        <SubmitButton
          label={t('vehicles.link')}
          request={linkVehicle}
          onPress={form.handleSubmit(values => linkVehicle.mutate(values))}
        />
      }
    >
      <TextField
        control={form.control}
        name="activationCode"
        label={t('vehicles.form.activationCode')}
        hint={t('vehicles.form.activationCodeHint')}
        invalidMessage={t('vehicles.form.activationCodeInvalid')}
        icon="key-variant"
        autoCapitalize="characters"
      />
      <FormProvider {...form}>
        <VehicleFields />
      </FormProvider>
      <DiscardGuard isDirty={form.formState.isDirty} requests={[linkVehicle]} />
    </Screen>
  );
}
