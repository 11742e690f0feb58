import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Screen } from './Screen';

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces a screen whose subject was deleted, revoked or suspended. */
export function UnavailableScreen(props: UnavailableScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={t('common.goHome')}
          onPress={navigation.popToTop}
        />
      }
    >
      <EmptyState tone="secondary" {...props} />
    </Screen>
  );
}

export function ServiceInactiveScreen() {
  const { t } = useTranslation();
  return (
    <UnavailableScreen
      icon="shield-off-outline"
      title={t('services.inactiveTitle')}
      message={t('services.inactiveMessage')}
    />
  );
}
