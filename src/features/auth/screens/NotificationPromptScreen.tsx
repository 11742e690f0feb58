import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import {
  useEnvironment,
  usePermissions,
} from '../../../shared/hooks/useEnvironment';

export function NotificationPromptScreen() {
  const { t } = useTranslation();
  const { deviceStore } = useEnvironment();
  const { requestPermission } = usePermissions();
  const closePrompt = () =>
    deviceStore.setState({ hasAnsweredNotificationPrompt: true });
  return (
    <Screen
      headerLeft={null}
      footer={
        <>
          <Button
            label={t('permissions.enableNotifications')}
            onPress={() =>
              requestPermission('notifications').finally(closePrompt)
            }
          />
          <Button
            variant="link"
            label={t('common.notNow')}
            onPress={closePrompt}
          />
        </>
      }
    >
      <EmptyState
        icon="bell-ring"
        title={t('permissions.notificationsTitle')}
        message={t('permissions.notificationsReason')}
      />
    </Screen>
  );
}
