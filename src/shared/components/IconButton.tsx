import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  applyOpacity,
  colors,
  getGlow,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  surface: { color: 'primary', style: { backgroundColor: colors.surface } },
  translucent: {
    color: 'primary',
    style: { backgroundColor: applyOpacity(colors.primary, 0.15) },
  },
  map: {
    color: 'accent',
    style: {
      backgroundColor: colors.background,
      borderWidth: 1.5,
      borderColor: applyOpacity(colors.accent, 0.5),
      boxShadow: getGlow('accent', 10),
    },
  },
  call: { color: 'onAccent', style: { backgroundColor: colors.success } },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const { color, style } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={disabled ? 'disabled' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="smallBold" allowFontScaling={false}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.dangerFill,
  },
});
