import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Coordinates } from '../../../../contracts/geo';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useEnvironment';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapCircle } from '../../types/maps';
import { fitCamera, type MapRegion } from '../../utils/mapRegions';
import {
  ProjectedCircles,
  ProjectedMarker,
  ProjectionContext,
} from './projectedLayers';

interface MapThumbnailProps {
  region: MapRegion;
  circles?: MapCircle[];
  style: StyleProp<ViewStyle>;
  /** A marker for the region's center. */
  children?: ReactElement;
}

/** Rounds to about 50 m, so that GPS drift reuses the same base image. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * 2000) / 2000,
    lng: Math.round(lng * 2000) / 2000,
  };
}

/** A static map for cards and lists, where several live maps would be slow. */
export function MapThumbnail({
  region,
  circles = [],
  style,
  children,
}: MapThumbnailProps) {
  const { Snapshot } = useServices().maps;
  const [size, onLayout] = useLayoutSize();
  const camera =
    size &&
    fitCamera(
      { ...region, center: roundCoordinates(region.center) },
      size,
      spacing.md,
    );
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.thumbnail, style]}>
      {camera && (
        <ProjectionContext value={{ camera, size }}>
          <Snapshot {...camera} {...size} />
          <ProjectedCircles circles={circles} color={colors.accent} />
          {children && (
            <ProjectedMarker position={region.center}>
              {children}
            </ProjectedMarker>
          )}
        </ProjectionContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    overflow: 'hidden',
    backgroundColor: colors.mapGround,
    pointerEvents: 'none',
  },
});
