import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ProjectedCircles,
  ProjectedLines,
  ProjectedMarker,
  ProjectionContext,
} from '../../shared/components/map/projectedLayers';
import { useLayoutSize } from '../../shared/hooks/useLayoutSize';
import type { MapComponents, MapViewProps } from '../../shared/types/maps';

function TilelessMapView({
  camera,
  insets,
  onLoadStateChange,
  children,
}: MapViewProps) {
  const [size, onLayout] = useLayoutSize();
  useEffect(() => onLoadStateChange?.(true), [onLoadStateChange]);
  return (
    <View onLayout={onLayout} style={[StyleSheet.absoluteFill, insets]}>
      {size && (
        <ProjectionContext value={{ camera, size }}>
          {children}
        </ProjectionContext>
      )}
    </View>
  );
}

/** For a build without a Mapbox token: positions, zones and routes on a plain background. */
export const tilelessComponents: MapComponents = {
  MapView: TilelessMapView,
  Marker: ProjectedMarker,
  Circles: ProjectedCircles,
  Lines: ProjectedLines,
  Snapshot: () => null,
};
