import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { useRequiredContext } from '../../hooks/useEnvironment';
import type {
  MapCamera,
  MapCirclesProps,
  MapLinesProps,
  MapMarkerProps,
} from '../../types/maps';
import {
  getMetersPerPoint,
  projectPosition,
  type Size,
} from '../../utils/mapRegions';

// Map layers drawn with views and SVG, for maps that do not move.

const MARKER_FRAME_SIZE = 200;

export const ProjectionContext = createContext<{
  camera: MapCamera;
  size: Size;
} | null>(null);

function useProjection() {
  return useRequiredContext(ProjectionContext, 'ProjectionContext');
}

export function ProjectedMarker({ position, children }: MapMarkerProps) {
  const { camera, size } = useProjection();
  const { x, y } = projectPosition(position, camera, size);
  return (
    <View
      style={[
        styles.marker,
        { left: x - MARKER_FRAME_SIZE / 2, top: y - MARKER_FRAME_SIZE / 2 },
      ]}
    >
      {children}
    </View>
  );
}

export function ProjectedCircles({ circles, color }: MapCirclesProps) {
  const { camera, size } = useProjection();
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {circles.map((circle, index) => {
        const { x, y } = projectPosition(circle, camera, size);
        const radius = Math.max(
          circle.radiusM / getMetersPerPoint(camera),
          spacing.xs,
        );
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radius}
            fill={color}
            fillOpacity={0.12}
            stroke={color}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
}

export function ProjectedLines({ lines, color }: MapLinesProps) {
  const { camera, size } = useProjection();
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {lines.map((line, index) => {
        const points = line
          .map(position => projectPosition(position, camera, size))
          .map(({ x, y }) => `${x},${y}`);
        return (
          <Polyline
            key={index}
            points={points.join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_FRAME_SIZE,
    height: MARKER_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
