import Mapbox, { Camera, snapshotManager, type MapState } from '@rnmapbox/maps';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type ComponentRef } from 'react';
import { Image, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { SECOND_MS } from '../../../contracts/time';
import { spacing } from '../../shared/constants/theme';
import { useReducedMotion } from '../../shared/hooks/useMotion';
import type {
  MapComponents,
  MapSnapshotProps,
  MapViewProps,
} from '../../shared/types/maps';
import type { CrashReporter } from '../../shared/types/services';
import { Circles, Lines, Marker } from './mapboxLayers';

const STYLE_URL = 'mapbox://styles/mapbox/navigation-night-v1';
const CAMERA_ANIMATION_MS = 800;

function MapboxView({
  camera,
  isCameraDetached,
  insets,
  onUserGesture,
  onCenterChange,
  onLoadStateChange,
  children,
}: MapViewProps) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const cameraStop = useMemo(
    () => ({
      centerCoordinate: [camera.center.lng, camera.center.lat],
      zoomLevel: camera.zoom,
      padding: {
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: 0,
        paddingRight: 0,
      },
    }),
    [camera, insets],
  );
  const [initialStop] = useState(cameraStop);
  useEffect(() => {
    if (!isCameraDetached) {
      cameraRef.current?.setCamera({
        ...cameraStop,
        animationMode: 'easeTo',
        animationDuration,
      });
    }
  }, [cameraStop, isCameraDetached, animationDuration]);

  function handleCameraChange({ properties, gestures }: MapState): void {
    if (gestures.isGestureActive) {
      onUserGesture?.();
    }
    const [lng = 0, lat = 0] = properties.center;
    onCenterChange?.({ lat, lng });
  }

  // Mapbox's terms require the logo and the attribution to stay visible above the sheet.
  const ornamentBottom = insets.bottom + spacing.sm;
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.lg }}
      attributionPosition={{ bottom: ornamentBottom, right: spacing.sm }}
      onCameraChanged={handleCameraChange}
      onMapLoadingError={() => onLoadStateChange?.(true)}
      onDidFinishLoadingMap={() => onLoadStateChange?.(false)}
    >
      <Camera ref={cameraRef} defaultSettings={initialStop} />
      {children}
    </Mapbox.MapView>
  );
}

/** The image stays in memory: on disk it would record another person's position. */
function MapboxSnapshot({ center, zoom, width, height }: MapSnapshotProps) {
  const options = {
    centerCoordinate: [center.lng, center.lat],
    zoomLevel: zoom,
    width,
    height,
    styleURL: STYLE_URL,
    writeToDisk: false,
  };
  const { data: uri } = useQuery({
    queryKey: ['mapSnapshot', options],
    queryFn: () => snapshotManager.takeSnap(options),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 30 * SECOND_MS,
    meta: { isTransient: true },
  });
  return uri ? (
    <Image source={{ uri }} fadeDuration={0} style={{ width, height }} />
  ) : null;
}

/** No map view may be created before the token is set, and disabling telemetry creates one. */
export function createMapboxComponents(
  accessToken: string,
  crashReporter: CrashReporter,
): MapComponents {
  const useIsReady = create(() => false);
  Mapbox.setAccessToken(accessToken).then(() => {
    Mapbox.setTelemetryEnabled(false);
    useIsReady.setState(true);
  }, crashReporter.reportError);

  function MapView(props: MapViewProps) {
    return useIsReady() && <MapboxView {...props} />;
  }
  function Snapshot(props: MapSnapshotProps) {
    return useIsReady() && <MapboxSnapshot {...props} />;
  }
  return { MapView, Snapshot, Marker, Circles, Lines };
}
