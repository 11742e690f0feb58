import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  // Counters sit inside rings and signs of a fixed size, and are already large.
  const maxFontSizeMultiplier = variant === 'display' ? 1 : 2;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
