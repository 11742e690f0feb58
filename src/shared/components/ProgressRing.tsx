import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import {
  applyOpacity,
  colors,
  getGlow,
  radii,
  spacing,
  type ColorName,
} from '../constants/theme';
import { usePulse } from '../hooks/useMotion';

const STROKE_WIDTH = 8;

export interface ProgressRingProps {
  size: number;
  color?: ColorName;
  /** From 0 to 1. */
  progress?: number;
  isPulsing?: boolean;
  children: ReactNode;
}

export function ProgressRing({
  size,
  color = 'accent',
  progress = 1,
  isPulsing = false,
  children,
}: ProgressRingProps) {
  const opacity = usePulse(isPulsing);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      style={[
        styles.ring,
        {
          width: size,
          height: size,
          backgroundColor: applyOpacity(colors[color], 0.09),
          boxShadow: getGlow(color, 24),
        },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[color]} strokeOpacity={0.18} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={
              circumference * (1 - Math.min(1, Math.max(0, progress)))
            }
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    marginVertical: spacing.md,
    borderRadius: radii.full,
  },
});
