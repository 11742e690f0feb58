import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { usePermissions } from '../../../shared/hooks/useEnvironment';

export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { permissions, requestPermission, openSettings } = usePermissions();
  if (permissions.notifications === 'granted') {
    return null;
  }
  const action =
    permissions.notifications === 'denied'
      ? { label: t('permissions.openSettings'), onPress: openSettings }
      : {
          label: t('permissions.allow'),
          onPress: () => requestPermission('notifications'),
        };
  return (
    <Banner
      icon="bell-off-outline"
      message={t('permissions.notificationsOff')}
      action={action}
    />
  );
}
