import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Row({ gap = 'sm', fill, style, ...viewProps }: LayoutProps) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, fill && styles.fill, style]}
      {...viewProps}
    />
  );
}

export function Column({ gap, fill, style, ...viewProps }: LayoutProps) {
  return (
    <View
      style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]}
      {...viewProps}
    />
  );
}

/** Centers its children in the free space of a screen. */
export function Centered({
  gap = 'lg',
  style,
  ...viewProps
}: Omit<LayoutProps, 'fill'>) {
  return (
    <View
      style={[styles.centered, { gap: spacing[gap] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
  },
});
