import type { TextStyle } from 'react-native';

export const colors = {
  background: '#070D1C',
  surface: '#101A31',
  surfaceElevated: '#182545',
  border: '#22315A',
  sheet: '#0A1224F7',
  track: '#33436E',
  scrim: '#000000B3',

  primary: '#FFFFFF',
  secondary: '#A9B4D0',
  disabled: '#6B7799',
  onAccent: '#04121F',

  accent: '#19C8FF',
  success: '#35E08B',
  warning: '#FFB020',
  danger: '#FF6B6B',
  dangerFill: '#DC2430',
  sosTop: '#9B111C',
  sosBottom: '#35070E',

  mapGround: '#0B152C',
  mapStreet: '#1A2747',
  mapAvenue: '#2A3C69',
  mapPark: '#10322F',
  routeCasing: '#06244A',
  plateBand: '#1F4FC4',
} as const;

export const avatarColors = [
  '#C9A7FF',
  '#7FE0C3',
  '#FFC98A',
  '#9CC4FF',
  '#FFA8CB',
] as const;

export type ColorName = keyof typeof colors;
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'secondary';

/** `color` is `#RRGGBB`; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getTint(tone: ColorName): string {
  return applyOpacity(colors[tone], 0.15);
}

export function getGlow(tone: ColorName, blurRadius = 18): string {
  return `0 0 ${blurRadius}px ${applyOpacity(colors[tone], 0.35)}`;
}

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  input: 12,
  button: 14,
  card: 18,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  control: 52,
  row: 58,
  touchTarget: 44,
  badge: 40,
  sosButton: 64,
  marker: 44,
} as const;

export const PRESSED_OPACITY = 0.7;

export const typography = {
  display: {
    fontSize: 56,
    lineHeight: 64,
    fontWeight: '700',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyBold: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  captionBold: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  smallBold: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
