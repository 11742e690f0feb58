import { FillLayer, LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { circle } from '@turf/circle';
import { useId } from 'react';
import { colors } from '../../shared/constants/theme';
import type {
  MapCirclesProps,
  MapLinesProps,
  MapMarkerProps,
} from '../../shared/types/maps';

const ROUND_LINE = { lineCap: 'round', lineJoin: 'round' } as const;

export function Marker({ position, children }: MapMarkerProps) {
  return (
    <MarkerView
      coordinate={[position.lng, position.lat]}
      allowOverlap
      pointerEvents="none"
    >
      {children}
    </MarkerView>
  );
}

/** A CircleLayer's radius is in pixels, so a radius in meters needs a polygon. */
export function Circles({ circles, color }: MapCirclesProps) {
  const id = useId();
  const features = circles.map(({ lat, lng, radiusM }) =>
    circle([lng, lat], radiusM, { units: 'meters' }),
  );
  const fillStyle = { fillColor: color, fillOpacity: 0.12 };
  const outlineStyle = { lineColor: color, lineWidth: 1.5 };
  return (
    <ShapeSource id={id} shape={{ type: 'FeatureCollection', features }}>
      <FillLayer id={`${id}-fill`} style={fillStyle} />
      <LineLayer id={`${id}-outline`} style={outlineStyle} />
    </ShapeSource>
  );
}

export function Lines({ lines, color }: MapLinesProps) {
  const id = useId();
  const coordinates = lines
    .filter(line => line.length > 1)
    .map(line => line.map(({ lat, lng }) => [lng, lat]));
  const glowStyle = {
    ...ROUND_LINE,
    lineColor: color,
    lineWidth: 16,
    lineOpacity: 0.25,
    lineBlur: 8,
  };
  const casingStyle = {
    ...ROUND_LINE,
    lineColor: colors.routeCasing,
    lineWidth: 9,
  };
  const lineStyle = { ...ROUND_LINE, lineColor: color, lineWidth: 5 };
  return (
    coordinates.length > 0 && (
      <ShapeSource id={id} shape={{ type: 'MultiLineString', coordinates }}>
        <LineLayer id={`${id}-glow`} style={glowStyle} />
        <LineLayer id={`${id}-casing`} style={casingStyle} />
        <LineLayer id={`${id}-line`} style={lineStyle} />
      </ShapeSource>
    )
  );
}
