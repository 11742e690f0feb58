import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_SPEED_LIMIT_KMH,
  MIN_SPEED_LIMIT_KMH,
  speedLimitSchema,
} from '../../../../contracts/vehicles';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { Column, Row } from '../../../shared/components/Layout';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { Screen } from '../../../shared/components/Screen';
import { SliderField } from '../../../shared/components/SliderField';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useClosingCallable } from '../../../shared/hooks/useCallable';
import type { Vehicle } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatSpeed } from '../../../shared/utils/formatters';
import { VehicleGate } from '../components/VehicleGate';

const PRESET_OPTIONS = [40, 60, 80, 110, 130].map(value => ({
  value,
  label: String(value),
}));

function SpeedLimitForm({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(speedLimitSchema),
    defaultValues: {
      speedLimitOn: vehicle.speedLimitOn,
      speedLimitKmh: vehicle.speedLimitKmh,
    },
  });
  const enabledField = useController({ control, name: 'speedLimitOn' }).field;
  const limitField = useController({ control, name: 'speedLimitKmh' }).field;
  const updateVehicle = useClosingCallable('updateVehicle');
  const submitForm = handleSubmit(values =>
    updateVehicle.mutate({ vehicleId: vehicle.id, ...values }),
  );

  function chooseLimit(speedLimitKmh: number): void {
    limitField.onChange(speedLimitKmh);
    enabledField.onChange(true);
  }

  return (
    <Screen
      title={t('speedLimit.title')}
      footer={
        <SubmitButton
          label={t('common.save')}
          request={updateVehicle}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <SwitchRow
          icon="speedometer"
          title={t('speedLimit.enable')}
          subtitle={vehicle.alias}
          isOn={enabledField.value}
          onChange={enabledField.onChange}
        />
      </Card>
      <View style={[styles.sign, !enabledField.value && styles.signOff]}>
        <AppText variant="display" color="background" style={styles.limit}>
          {limitField.value}
        </AppText>
        <AppText variant="bodyBold" color="background">
          km/h
        </AppText>
      </View>
      <Column>
        <SliderField
          label={t('speedLimit.title')}
          valueText={formatSpeed(limitField.value)}
          hasHeader={false}
          minimumValue={MIN_SPEED_LIMIT_KMH}
          maximumValue={MAX_SPEED_LIMIT_KMH}
          step={5}
          value={limitField.value}
          onValueChange={chooseLimit}
        />
        <Row aria-hidden style={styles.range}>
          <AppText variant="caption" color="secondary">
            {MIN_SPEED_LIMIT_KMH}
          </AppText>
          <AppText variant="caption" color="secondary">
            {MAX_SPEED_LIMIT_KMH}
          </AppText>
        </Row>
      </Column>
      <OptionGroup
        label={t('speedLimit.presets')}
        options={PRESET_OPTIONS}
        selectedValue={enabledField.value ? limitField.value : 0}
        onChange={chooseLimit}
      />
      <AppText variant="caption" color="secondary" align="center">
        {t('speedLimit.hint')}
      </AppText>
      <DiscardGuard isDirty={formState.isDirty} requests={[updateVehicle]} />
    </Screen>
  );
}

export function SpeedLimitScreen({ route }: ScreenProps<'SpeedLimit'>) {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {vehicle => <SpeedLimitForm vehicle={vehicle} />}
    </VehicleGate>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignSelf: 'center',
    width: 208,
    height: 208,
    marginVertical: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 18,
    borderColor: colors.dangerFill,
    backgroundColor: colors.primary,
  },
  signOff: { borderColor: colors.track, backgroundColor: colors.secondary },
  limit: { fontSize: 72, lineHeight: 80 },
  range: { justifyContent: 'space-between' },
});
