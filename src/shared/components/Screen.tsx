import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface ScreenFrameProps {
  title?: string;
  /** Replaces the back button; null removes it. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  background?: ReactNode;
  /** Covers the header and content, but not the footer. */
  overlay?: ReactNode;
  /** False when the content is a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BackButton({ variant }: { variant?: 'map' | 'translucent' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-left"
      variant={variant}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

export function Screen({
  title,
  headerLeft = <BackButton />,
  headerRight,
  footer,
  background,
  overlay,
  isScrollable = true,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      <Row gap="md" style={[styles.header, { marginTop: insets.top }]}>
        {headerLeft}
        <Column fill>
          {title ? (
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </AppText>
          ) : null}
        </Column>
        {headerRight}
      </Row>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column fill style={styles.content}>
          {children}
        </Column>
      )}
      {overlay}
      <View
        style={[
          Boolean(footer) && styles.footer,
          { marginBottom: insets.bottom },
        ]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.touchTarget + spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
