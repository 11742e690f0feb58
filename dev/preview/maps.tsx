import * as Leaflet from 'leaflet';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import type { Coordinates } from '../../contracts/geo';
import { colors } from '../../src/shared/constants/theme';
import type {
  MapCirclesProps,
  MapComponents,
  MapLinesProps,
  MapMarkerProps,
  MapSnapshotProps,
  MapViewProps,
} from '../../src/shared/types/maps';
import { drawStreets } from './drawStreets';

/** Leaflet's world is 256 pixels wide at zoom 0, half of Mapbox's. */
const LEAFLET_ZOOM_OFFSET = 1;

const LeafletContext = createContext<Leaflet.Map | null>(null);

function drawView(
  canvas: HTMLCanvasElement,
  center: Coordinates,
  leafletZoom: number,
  width: number,
  height: number,
): void {
  const { x, y } = Leaflet.CRS.EPSG3857.latLngToPoint(center, leafletZoom);
  drawStreets(canvas, {
    width,
    height,
    centerX: x,
    centerY: y,
    worldSize: Leaflet.CRS.EPSG3857.scale(leafletZoom),
  });
}

function createMap(container: HTMLElement): Leaflet.Map {
  const canvas = Leaflet.DomUtil.create('canvas', 'street-canvas', container);
  const map = Leaflet.map(container, {
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0,
    zoomAnimation: false,
    inertia: false,
    trackResize: false,
  });
  return map.on('move', () =>
    drawView(
      canvas,
      map.getCenter(),
      map.getZoom(),
      map.getSize().x,
      map.getSize().y,
    ),
  );
}

function MapView({
  camera,
  isCameraDetached,
  insets,
  onUserGesture,
  onCenterChange,
  children,
}: MapViewProps) {
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const centerOffsetY = (insets.bottom - insets.top) / 2;
  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = createMap(container);
    setMap(createdMap);
    return () => {
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    if (map && !isCameraDetached) {
      // Leaflet animates a pan only at an unchanged zoom, and the camera's varies with latitude.
      const zoom = Math.floor(camera.zoom * 10) / 10 + LEAFLET_ZOOM_OFFSET;
      map.setView(
        map.unproject(
          map.project(camera.center, zoom).add([0, centerOffsetY]),
          zoom,
        ),
        zoom,

        { animate: true, duration: 0.8, easeLinearity: 1 },
      );
    }
  }, [map, camera, isCameraDetached, centerOffsetY]);

  useEffect(() => {
    const handlers = {
      dragstart: () => onUserGesture?.(),
      move: () =>
        map &&
        onCenterChange?.(
          map.containerPointToLatLng(
            map.getSize().divideBy(2).subtract([0, centerOffsetY]),
          ),
        ),
    };
    map?.on(handlers);
    return () => {
      map?.off(handlers);
    };
  }, [map, onUserGesture, onCenterChange, centerOffsetY]);

  return (
    <div ref={attachMap} onWheel={onUserGesture}>
      <LeafletContext value={map}>{children}</LeafletContext>
    </div>
  );
}

function useLayer(layer: Leaflet.Layer): void {
  const map = useContext(LeafletContext);
  useEffect(() => {
    map?.addLayer(layer);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

function Marker({ position, children }: MapMarkerProps) {
  const [element] = useState(() => Leaflet.DomUtil.create('div', 'map-marker'));
  const [marker] = useState(() =>
    Leaflet.marker(position, {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
    }),
  );
  useLayer(marker);
  useEffect(() => {
    marker.setLatLng(position);
  }, [marker, position]);
  return createPortal(
    <div
      data-position={`${position.lat.toFixed(4)},${position.lng.toFixed(4)}`}
    >
      {children}
    </div>,
    element,
  );
}

function Circles({ circles, color }: MapCirclesProps) {
  useLayer(
    Leaflet.layerGroup(
      circles.map(circle =>
        Leaflet.circle(circle, {
          radius: circle.radiusM,
          color,
          weight: 1.5,
          fillOpacity: 0.12,
          interactive: false,
        }),
      ),
    ),
  );
  return null;
}

function Lines({ lines, color }: MapLinesProps) {
  const strokes = [
    { color, weight: 16, opacity: 0.15 },
    { color: colors.routeCasing, weight: 9 },
    { color, weight: 5 },
  ];
  useLayer(
    Leaflet.layerGroup(
      strokes.map(stroke =>
        Leaflet.polyline(lines, { ...stroke, interactive: false }),
      ),
    ),
  );
  return null;
}

function Snapshot({ center, zoom, width, height }: MapSnapshotProps) {
  function drawSnapshot(canvas: HTMLCanvasElement | null): void {
    if (canvas) {
      drawView(canvas, center, zoom + LEAFLET_ZOOM_OFFSET, width, height);
    }
  }
  return <canvas ref={drawSnapshot} className="street-canvas" />;
}

/** A schematic street grid, for a browser without Mapbox or a network. */
export const previewMaps: MapComponents = {
  MapView,
  Marker,
  Circles,
  Lines,
  Snapshot,
};
