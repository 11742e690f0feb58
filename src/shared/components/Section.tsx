import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          color="secondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  title: { flex: 1 },
  // The touch target overhangs the header, so that headers with and without one are equally tall.
  action: { marginVertical: -14 },
});
