import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserSession } from '../../../runtime/useUserSession';
import { AppText } from '../../../shared/components/AppText';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import {
  colors,
  getGlow,
  radii,
  sizes,
  spacing,
} from '../../../shared/constants/theme';
import { SOS_HOLD_MS } from '../services/sosController';

/** A shaking finger may drift this far outside the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 120;

function HoldProgress() {
  const [scaleX] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 1,
      duration: SOS_HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX]);
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.progress,
        { transform: [{ scaleX }] },
      ]}
    />
  );
}

/** Sends an SOS after a hold. A screen reader's activation asks for confirmation instead. */
export function SosButton() {
  const { t } = useTranslation();
  const { sos } = useUserSession();
  const isHeld = useStore(sos.holdStore).startedAt !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  // A button that unmounts during a hold gets no release event.
  useEffect(() => sos.endHold, [sos]);
  return (
    <View style={styles.glow}>
      <Pressable
        role="button"
        aria-label={t('sos.buttonLabel')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setIsConfirming(true)}
        onAccessibilityTap={() => setIsConfirming(true)}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={sos.beginHold}
        onPressOut={sos.endHold}
        style={styles.button}
      >
        {isHeld && <HoldProgress />}
        <AppText variant="heading" style={styles.label}>
          SOS
        </AppText>
        <AppText>{t('sos.holdHint')}</AppText>
      </Pressable>
      {isConfirming && (
        <ConfirmDialog
          title={t('sos.confirmTitle')}
          message={t('sos.confirmMessage')}
          confirmLabel={t('sos.confirm')}
          onConfirm={() => {
            setIsConfirming(false);
            sos.sendAlert();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: radii.full, boxShadow: getGlow('dangerFill', 24) },
  button: {
    minHeight: sizes.sosButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.dangerFill,
  },
  progress: { transformOrigin: 'left', backgroundColor: colors.danger },
  label: { fontSize: 24, lineHeight: 30, letterSpacing: 1 },
});
