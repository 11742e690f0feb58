import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { usePulse } from '../hooks/useMotion';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';

export type SkeletonShape = 'rows' | 'mapCards' | 'ring';

function SkeletonRow() {
  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.block, styles.badge]} />
      <Column gap="sm" fill>
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.subtitle]} />
      </Column>
    </Row>
  );
}

export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const opacity = usePulse(true);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {shape === 'ring' && <View style={[styles.block, styles.ring]} />}
      {shape === 'mapCards' && (
        <Card>
          <View style={styles.map} />
          <SkeletonRow />
        </Card>
      )}
      <RowGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  block: { borderRadius: radii.full, backgroundColor: colors.surfaceElevated },
  badge: { width: sizes.badge, height: sizes.badge },
  title: { width: '55%', height: 14 },
  subtitle: { width: '80%', height: 10 },
  ring: {
    alignSelf: 'center',
    width: 224,
    height: 224,
    marginVertical: spacing.md,
  },
  map: { height: 124, backgroundColor: colors.surfaceElevated },
});
