import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { Coordinates } from '../../../contracts/geo';

export interface MapCamera {
  center: Coordinates;
  /** At zoom 0 the world is 512 points wide. */
  zoom: number;
}

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /** The map moves whenever this object changes, unless `isCameraDetached`. */
  camera: MapCamera;
  isCameraDetached?: boolean;
  /** The parts of the view that overlays cover; the camera centers in the rest. */
  insets: MapInsets;
  onUserGesture?(): void;
  onCenterChange?(center: Coordinates): void;
  onLoadStateChange?(hasFailed: boolean): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  children: ReactElement;
}

export interface MapCircle extends Coordinates {
  radiusM: number;
}

export interface MapCirclesProps {
  circles: MapCircle[];
  color: string;
}

export interface MapLinesProps {
  lines: Coordinates[][];
  color: string;
}

export interface MapSnapshotProps extends MapCamera {
  width: number;
  height: number;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circles: ComponentType<MapCirclesProps>;
  Lines: ComponentType<MapLinesProps>;
  /** A static image of the base map, for lists. */
  Snapshot: ComponentType<MapSnapshotProps>;
}
