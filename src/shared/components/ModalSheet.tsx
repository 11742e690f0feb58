import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface ModalSheetProps {
  title: string;
  message?: string;
  tone?: Tone;
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

/** Open while mounted. It hides when another screen, such as an incoming SOS, takes the focus. */
export function ModalSheet({
  title,
  message,
  tone,
  footer,
  onClose,
  children,
}: ModalSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + spacing.lg }]}
        />
        <Sheet
          tone={tone}
          onDismiss={onClose}
          header={
            <Column gap="sm">
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message ? <AppText color="secondary">{message}</AppText> : null}
            </Column>
          }
          body={children}
          footer={footer}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
});
