import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_ALIAS_LENGTH,
  vehicleDetailsSchema,
  vehicleTypeSchema,
} from '../../../../contracts/vehicles';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { Section } from '../../../shared/components/Section';
import { TextField } from '../../../shared/components/TextField';
import { parseKilometers } from '../../../shared/utils/parseKilometers';
import { VEHICLE_ICONS } from './VehicleIndicators';

export const vehicleFormSchema = vehicleDetailsSchema.extend({
  odometerKm: z
    .string()
    .transform(parseKilometers)
    .pipe(vehicleDetailsSchema.shape.odometerKm),
});

export function VehicleFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<z.input<typeof vehicleFormSchema>>();
  return (
    <>
      <Section title={t('vehicles.form.type')}>
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <OptionGroup
              label={t('vehicles.form.type')}
              options={vehicleTypeSchema.options.map(value => ({
                value,
                label: t(`vehicles.types.${value}`),
                icon: VEHICLE_ICONS[value],
              }))}
              selectedValue={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <TextField
        control={control}
        name="alias"
        label={t('vehicles.form.alias')}
        placeholder={t('vehicles.form.aliasPlaceholder')}
        invalidMessage={t('vehicles.form.aliasInvalid')}
        maxLength={MAX_ALIAS_LENGTH}
      />
      <TextField
        control={control}
        name="plate"
        label={t('vehicles.form.plate')}
        invalidMessage={t('vehicles.form.plateInvalid')}
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="odometerKm"
        label={t('vehicles.form.odometer')}
        hint={t('vehicles.form.odometerHint')}
        invalidMessage={t('vehicles.form.odometerInvalid')}
        keyboardType="decimal-pad"
      />
    </>
  );
}
