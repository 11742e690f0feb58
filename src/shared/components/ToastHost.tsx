import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../../contracts/time';
import { hideToast, useToastStore } from '../../store/toastStore';
import { sizes, spacing } from '../constants/theme';
import { Banner } from './Banner';

const TOAST_DURATIONS_MS = { success: 3 * SECOND_MS, danger: 6 * SECOND_MS };

export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return (
    toast && (
      <View style={[styles.toast, { marginTop: insets.top }]}>
        <Banner
          {...toast}
          icon={
            toast.tone === 'success'
              ? 'check-circle-outline'
              : 'alert-circle-outline'
          }
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.xl,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
});
