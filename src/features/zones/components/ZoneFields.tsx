import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_ZONE_NAME_LENGTH,
  MAX_ZONE_RADIUS_M,
  MIN_ZONE_RADIUS_M,
  type Zone,
} from '../../../../contracts/zones';
import { RowGroup } from '../../../shared/components/Card';
import { SliderField } from '../../../shared/components/SliderField';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { TextField } from '../../../shared/components/TextField';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** The steps grow with the radius, so that both ends of the range are easy to set. */
const RADIUS_STEPS_M = [
  MIN_ZONE_RADIUS_M,
  ...[125, 150, 175, 200, 250, 300, 350, 400, 450, 500, 600, 700, 800, 900],
  ...[1000, 1200, 1500, 1800, 2000, 2500, 3000, 3500, 4000, 4500],
  MAX_ZONE_RADIUS_M,
];

export function ZoneFields({
  control,
  onRadiusChosen,
}: {
  control: Control<Zone>;
  onRadiusChosen(): void;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const radiusField = useController({ control, name: 'radiusM' }).field;
  const enterField = useController({ control, name: 'onEnter' }).field;
  const exitField = useController({ control, name: 'onExit' }).field;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('zones.name')}
        placeholder={t('zones.namePlaceholder')}
        invalidMessage={t('zones.nameInvalid')}
        maxLength={MAX_ZONE_NAME_LENGTH}
      />
      <SliderField
        label={t('zones.radius')}
        valueText={formatDistance(radiusField.value)}
        minimumValue={0}
        maximumValue={RADIUS_STEPS_M.length - 1}
        step={1}
        value={RADIUS_STEPS_M.findIndex(stepM => stepM >= radiusField.value)}
        onValueChange={index =>
          radiusField.onChange(RADIUS_STEPS_M[Math.round(index)])
        }
        onSlidingComplete={() => onRadiusChosen()}
      />
      <RowGroup>
        <SwitchRow
          title={t('zones.onEnter')}
          isOn={enterField.value}
          onChange={enterField.onChange}
        />
        <SwitchRow
          title={t('zones.onExit')}
          isOn={exitField.value}
          onChange={exitField.onChange}
        />
      </RowGroup>
    </>
  );
}
