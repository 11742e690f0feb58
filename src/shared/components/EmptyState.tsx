import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Centered, Column } from './Layout';
import { ProgressRing } from './ProgressRing';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps) {
  return (
    <Centered gap="md">
      <ProgressRing size={124} color={tone}>
        <Icon name={icon} size={56} color={tone} />
      </ProgressRing>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <Column gap="sm">{children}</Column>}
    </Centered>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
