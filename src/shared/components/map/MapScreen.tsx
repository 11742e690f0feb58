import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinates } from '../../../../contracts/geo';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useEnvironment';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { fitCamera, type MapRegion } from '../../utils/mapRegions';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { BackButton } from '../Screen';
import { Sheet, type SheetContent } from '../Sheet';

const MAX_SHEET_HEIGHT_RATIO = 0.6;

interface MapScreenProps extends SheetContent {
  /** The camera moves to each new region. Memoize it. */
  region: MapRegion;
  /** The region follows a moving subject, so after a pan the camera stays until recentered. */
  isLive?: boolean;
  hint?: string;
  banners?: ReactNode;
  /** Reports the center while the user moves the map. */
  onPan?(center: Coordinates): void;
  onRecenter?(): void;
  onLoadStateChange?(hasFailed: boolean): void;
  /** Markers, circles and lines. */
  children?: ReactNode;
}

/** A full-screen map under round buttons, banners and a sheet. */
export function MapScreen({
  region,
  isLive,
  hint,
  banners,
  onPan,
  onRecenter,
  onLoadStateChange,
  children,
  ...sheetContent
}: MapScreenProps) {
  const { t } = useTranslation();
  const { MapView } = useServices().maps;
  const safeArea = useSafeAreaInsets();
  const [screenSize, onScreenLayout] = useLayoutSize();
  const { width = 0, height = 0 } = screenSize ?? {};
  const [controlsSize, onControlsLayout] = useLayoutSize();
  const [sheetSize, onSheetLayout] = useLayoutSize();
  const [regionAtPan, setRegionAtPan] = useState<MapRegion | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const insets = useMemo(
    () => ({ top: controlsSize?.height ?? 0, bottom: sheetSize?.height ?? 0 }),
    [controlsSize, sheetSize],
  );
  const camera = useMemo(
    () =>
      fitCamera(
        region,
        { width, height: height - insets.top - insets.bottom },
        spacing.xl,
      ),
    [region, width, height, insets],
  );
  const isCameraDetached = isLive
    ? regionAtPan !== null
    : regionAtPan === region;

  return (
    <View onLayout={onScreenLayout} style={styles.screen}>
      {screenSize && sheetSize && (
        <MapView
          camera={camera}
          insets={insets}
          isCameraDetached={isCameraDetached}
          onUserGesture={() => setRegionAtPan(region)}
          onCenterChange={isCameraDetached ? onPan : undefined}
          onLoadStateChange={hasLoadFailed => {
            setHasFailed(hasLoadFailed);
            onLoadStateChange?.(hasLoadFailed);
          }}
        >
          {children}
        </MapView>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <Column
          gap="sm"
          onLayout={onControlsLayout}
          style={[styles.controls, { paddingTop: safeArea.top + spacing.md }]}
        >
          <Row style={styles.overlay}>
            <BackButton variant="map" />
            {hint ? <Chip tone="secondary" label={hint} /> : null}
            <IconButton
              variant="map"
              icon="crosshairs-gps"
              label={t('map.recenter')}
              onPress={() => {
                setRegionAtPan(null);
                onRecenter?.();
              }}
            />
          </Row>
          {banners}
          {hasFailed && (
            <Banner
              icon="map-marker-off-outline"
              message={t('map.loadFailed')}
            />
          )}
        </Column>
        <View
          style={[
            styles.sheetFrame,
            screenSize && { maxHeight: height * MAX_SHEET_HEIGHT_RATIO },
          ]}
        >
          <Sheet {...sheetContent} onLayout={onSheetLayout} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  controls: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  sheetFrame: { flexShrink: 1 },
});
