import { area, curveMonotoneX } from 'd3-shape';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { Fix } from '../../../../contracts/fixes';
import { AppText } from '../../../shared/components/AppText';
import { colors, getTint } from '../../../shared/constants/theme';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import type { Trip } from '../../../shared/types/documents';
import { isOverLimit } from '../utils/tripRoute';

const CHART_HEIGHT = 96;
/** Half the slider's thumb, so that the cursor lines up with it. */
const HORIZONTAL_INSET = 13;
const MAX_SAMPLE_COUNT = 100;

/** Keeps the fastest fix of each bucket, so that no peak is lost. */
function sampleSpeeds(fixes: Fix[]): [index: number, speedKmh: number][] {
  const bucketSize = Math.ceil(fixes.length / MAX_SAMPLE_COUNT);
  const samples: [number, number][] = [];
  for (let offset = 0; offset < fixes.length; offset += bucketSize) {
    const speeds = fixes
      .slice(offset, offset + bucketSize)
      .map(fix => fix.speedKmh);
    const maxSpeedKmh = Math.max(...speeds);
    samples.push([offset + speeds.indexOf(maxSpeedKmh), maxSpeedKmh]);
  }
  return samples;
}

function buildChart(trip: Trip, fixes: Fix[], width: number) {
  const topSpeedKmh =
    1.25 * Math.max(trip.maxSpeedKmh, trip.speedLimitKmh ?? 0);
  const getX = (index: number) =>
    HORIZONTAL_INSET +
    (index / (fixes.length - 1)) * (width - 2 * HORIZONTAL_INSET);
  const getY = (speedKmh: number) =>
    (CHART_HEIGHT - 8) * (1 - speedKmh / topSpeedKmh);
  const shape = area()
    .x(([index]) => getX(index))
    .y0(getY(0))
    .y1(([, speedKmh]) => getY(speedKmh))
    .curve(curveMonotoneX);
  const samples = sampleSpeeds(fixes);
  return {
    getX,
    getY,
    areaPath: shape(samples) ?? '',
    linePath: shape.lineY1()(samples) ?? '',
  };
}

interface SpeedChartProps {
  trip: Trip;
  fixes: Fix[];
  selectedIndex: number;
}

export function SpeedChart({ trip, fixes, selectedIndex }: SpeedChartProps) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const { getX, getY, areaPath, linePath } = useMemo(
    () => buildChart(trip, fixes, width),
    [trip, fixes, width],
  );
  const speedKmh = fixes[selectedIndex]?.speedKmh ?? 0;
  const cursorX = getX(selectedIndex);
  const limitY = trip.speedLimitKmh === null ? null : getY(trip.speedLimitKmh);
  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={areaPath} fill={getTint('accent')} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {limitY !== null && (
          <Line
            x1={0}
            x2={width}
            y1={limitY}
            y2={limitY}
            stroke={colors.warning}
            strokeDasharray={[4, 4]}
          />
        )}
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={getY(speedKmh)}
          y2={CHART_HEIGHT}
          stroke={colors.primary}
        />
        <Circle
          cx={cursorX}
          cy={getY(speedKmh)}
          r={6}
          fill={isOverLimit(speedKmh, trip) ? colors.warning : colors.accent}
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
      {limitY !== null && (
        <AppText
          variant="small"
          color="warning"
          style={[styles.limitLabel, { bottom: CHART_HEIGHT - limitY }]}
        >
          {t('trips.limit', { speedKmh: trip.speedLimitKmh })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ limitLabel: { position: 'absolute' } });
