import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onAccent', style: { backgroundColor: colors.accent } },
  secondary: {
    color: 'primary',
    style: { backgroundColor: colors.surfaceElevated },
  },
  outline: {
    color: 'accent',
    style: {
      backgroundColor: applyOpacity(colors.accent, 0.08),
      borderColor: applyOpacity(colors.accent, 0.45),
      borderWidth: 1,
    },
  },
  danger: { color: 'primary', style: { backgroundColor: colors.dangerFill } },
  light: { color: 'sosTop', style: { backgroundColor: colors.primary } },
  lightOutline: {
    color: 'primary',
    style: { borderColor: applyOpacity(colors.primary, 0.6), borderWidth: 1 },
  },
  link: { color: 'accent', style: { minHeight: sizes.touchTarget } },
  dangerLink: { color: 'danger', style: { minHeight: sizes.touchTarget } },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  fill,
}: ButtonProps) {
  const { style } = VARIANTS[variant];
  const color = disabled ? 'disabled' : VARIANTS[variant].color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        style,
        disabled && 'backgroundColor' in style && styles.disabled,
        fill && styles.fill,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant="bodyBold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  disabled: { backgroundColor: colors.surface, borderWidth: 0 },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
