import { memo } from 'react';
import type { Zone } from '../../../../contracts/zones';
import { Chip } from '../../../shared/components/Chip';
import { colors } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { METERS_PER_DEGREE } from '../../../shared/utils/mapRegions';

/** Draws each zone as a circle with its name on the north edge. */
export const ZoneLayers = memo(({ zones }: { zones: Zone[] }) => {
  const { Circles, Marker } = useServices().maps;
  return (
    <>
      <Circles circles={zones} color={colors.accent} />
      {zones.map(({ id, name, lat, lng, radiusM }) => (
        <Marker
          key={id}
          position={{ lat: lat + radiusM / METERS_PER_DEGREE, lng }}
        >
          <Chip icon="map-marker-radius" label={name} />
        </Marker>
      ))}
    </>
  );
});
