import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  type Tone,
} from '../constants/theme';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  tone?: Tone;
}

export function Card({ children, isPadded, tone }: CardProps) {
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        tone && { borderColor: applyOpacity(colors[tone], 0.6) },
      ]}
    >
      {children}
    </View>
  );
}

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a RowGroup. */
export function CardSegment({ index, itemCount, children }: CardSegmentProps) {
  return (
    <View
      style={[
        styles.card,
        index > 0 && styles.joinedAbove,
        index < itemCount - 1 && styles.joinedBelow,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
