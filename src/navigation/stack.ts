import { DarkTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../shared/constants/theme';
import type { RouteParams } from '../shared/types/navigation';

export const Stack = createNativeStackNavigator<RouteParams>();

export const SCREEN_OPTIONS = { headerShown: false };

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.surface,
    primary: colors.accent,
  },
};
