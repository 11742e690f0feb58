import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../../contracts/geo';
import {
  MAX_ZONE_COUNT,
  zoneSchema,
  type Zone,
} from '../../../../contracts/zones';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { Column, Row } from '../../../shared/components/Layout';
import { MapPin } from '../../../shared/components/map/MapPin';
import { MapScreen } from '../../../shared/components/map/MapScreen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { colors } from '../../../shared/constants/theme';
import { useClosingCallable } from '../../../shared/hooks/useCallable';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { useRegionAround } from '../../../shared/hooks/useRegionAround';
import type { Vehicle } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { generateId } from '../../../shared/utils/ids';
import { getRegionAround } from '../../../shared/utils/mapRegions';
import { VehicleGate } from '../../vehicles/components/VehicleGate';
import { ZoneCountChip } from '../components/ZoneCountChip';
import { ZoneFields } from '../components/ZoneFields';

const DEFAULT_RADIUS_M = 200;

/** Subscribes to the form by itself, so that panning does not re-render the sheet. */
function ZonePreview({ control }: { control: Control<Zone> }) {
  const { t } = useTranslation();
  const { Circles, Marker } = useServices().maps;
  const [lat, lng, radiusM] = useWatch({
    control,
    name: ['lat', 'lng', 'radiusM'],
  });
  return (
    <>
      <Circles circles={[{ lat, lng, radiusM }]} color={colors.accent} />
      <Marker position={{ lat, lng }}>
        <MapPin name={t('zones.center')} icon="map-marker" />
      </Marker>
    </>
  );
}

function ZoneEditor({
  vehicle,
  zoneId,
}: {
  vehicle: Vehicle;
  zoneId?: string;
}) {
  const { t } = useTranslation();
  const storedZone = vehicle.zones.find(({ id }) => id === zoneId);
  const initialCenter = useRegionAround(storedZone ?? vehicle.lastFix).center;
  const { control, handleSubmit, getValues, setValue, formState } =
    useForm<Zone>({
      resolver: zodResolver(zoneSchema),
      defaultValues: storedZone ?? {
        id: generateId(),
        name: '',
        ...initialCenter,
        radiusM: DEFAULT_RADIUS_M,
        onEnter: true,
        onExit: true,
      },
    });
  const getZoneRegion = () =>
    getRegionAround(getValues(), getValues('radiusM'));
  const [region, setRegion] = useState(getZoneRegion);
  const saveZone = useClosingCallable('saveZone');
  const deleteZone = useClosingCallable('deleteZone');
  const isAtLimit =
    vehicle.zones.filter(({ id }) => id !== getValues('id')).length >=
    MAX_ZONE_COUNT;

  function moveZone({ lat, lng }: Coordinates): void {
    setValue('lat', lat, { shouldDirty: true });
    setValue('lng', lng, { shouldDirty: true });
  }

  return (
    <MapScreen
      region={region}
      hint={t('zones.moveMapHint')}
      onPan={moveZone}
      onRecenter={() => {
        moveZone(initialCenter);
        setRegion(getZoneRegion());
      }}
      banners={
        isAtLimit && (
          <Banner
            icon="alert-circle-outline"
            message={t('errors.zone_limit_reached')}
          />
        )
      }
      header={
        <Row>
          <Column fill>
            <AppText role="heading" variant="heading">
              {t(zoneId ? 'zones.edit' : 'zones.new')}
            </AppText>
          </Column>
          {storedZone && (
            <ConfirmButton
              icon="trash-can-outline"
              label={t('common.delete')}
              title={t('common.deleteTitle', { name: storedZone.name })}
              message={t('zones.deleteMessage')}
              confirmLabel={t('zones.delete')}
              request={deleteZone}
              onConfirm={() =>
                deleteZone.mutate({
                  vehicleId: vehicle.id,
                  zoneId: storedZone.id,
                })
              }
            />
          )}
          <ZoneCountChip zoneCount={vehicle.zones.length} />
        </Row>
      }
      body={
        <ZoneFields
          control={control}
          onRadiusChosen={() => setRegion(getZoneRegion())}
        />
      }
      footer={
        <>
          <SubmitButton
            label={t('common.save')}
            disabled={isAtLimit}
            request={saveZone}
            onPress={handleSubmit(zone =>
              saveZone.mutate({ vehicleId: vehicle.id, zone }),
            )}
          />
          <DiscardGuard
            isDirty={formState.isDirty}
            requests={[saveZone, deleteZone]}
          />
        </>
      }
    >
      <ZonePreview control={control} />
    </MapScreen>
  );
}

export function ZoneEditorScreen({ route }: ScreenProps<'ZoneEditor'>) {
  const { vehicleId, zoneId } = route.params;
  return (
    <VehicleGate vehicleId={vehicleId}>
      {vehicle => <ZoneEditor vehicle={vehicle} zoneId={zoneId} />}
    </VehicleGate>
  );
}
