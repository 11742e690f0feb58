import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  LayoutAnimation,
  PanResponder,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  type Tone,
} from '../constants/theme';
import { useReducedMotion, useSpring } from '../hooks/useMotion';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const ENTRANCE_OFFSET = 120;
const DRAG_THRESHOLD = 16;

export interface SheetContent {
  header: ReactNode;
  /** Scrolls when space is short, and is hidden while the sheet is collapsed. */
  body?: ReactNode;
  footer?: ReactNode;
  tone?: Tone;
}

interface SheetProps extends SheetContent {
  /** If set, dragging the sheet down dismisses it instead of collapsing it. */
  onDismiss?(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Sheet({
  header,
  body,
  footer,
  tone = 'accent',
  onDismiss,
  onLayout,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useSpring(0, ENTRANCE_OFFSET);
  const isMotionReduced = useReducedMotion();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const changeCollapsed = useCallback(
    (shouldCollapse: boolean) => {
      if (onDismiss && shouldCollapse) {
        onDismiss();
        return;
      }
      if (!isMotionReduced) {
        LayoutAnimation.configureNext({
          duration: 400,
          update: { type: 'spring', springDamping: 0.85 },
        });
      }
      setIsCollapsed(shouldCollapse);
    },
    [isMotionReduced, onDismiss],
  );

  // Only the handle and the header take the drag, so sliders, lists and the map keep theirs.
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dy }) =>
          Math.abs(dy) > DRAG_THRESHOLD,
        onPanResponderRelease: (_event, { vy }) => changeCollapsed(vy > 0),
      }),
    [changeCollapsed],
  );

  return (
    <Animated.View
      onLayout={onLayout}
      style={[
        styles.sheet,
        {
          borderColor: applyOpacity(colors[tone], 0.55),
          paddingBottom: insets.bottom + spacing.md,
          transform: [{ translateY }],
        },
      ]}
    >
      <View {...panHandlers} style={styles.inset}>
        <Touchable
          aria-label={t(
            isCollapsed ? 'common.expandSheet' : 'common.collapseSheet',
          )}
          hitSlop={spacing.md}
          onPress={() => changeCollapsed(!isCollapsed)}
          style={styles.handleTarget}
        >
          <View style={styles.handle} />
        </Touchable>
        {header}
      </View>
      {body && (
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={[styles.body, isCollapsed && styles.hidden]}
          contentContainerStyle={[styles.inset, styles.bodyContent]}
        >
          {body}
        </ScrollView>
      )}
      {footer && (
        <Column gap="sm" style={styles.inset}>
          {footer}
        </Column>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  inset: { paddingHorizontal: spacing.lg },
  handleTarget: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: {
    width: 44,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.disabled,
  },
  body: { flexGrow: 0 },
  bodyContent: { gap: spacing.md },
  hidden: { display: 'none' },
});
