import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeNotification } from '../../../../contracts/notificationText';
import { Chip } from '../../../shared/components/Chip';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useLanguage } from '../../../shared/hooks/useFormatters';
import type { AppNotification } from '../../../shared/types/documents';
import { formatTime } from '../../../shared/utils/formatters';
import { useMarkRead } from '../api/notifications';
import { getNotificationRoute } from '../utils/notificationRoute';
import { NOTIFICATION_STYLES } from '../utils/notificationStyles';

export function NotificationRow({
  notification,
}: {
  notification: AppNotification;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const markRead = useMarkRead();
  const { title, body } = describeNotification(notification, useLanguage());
  const { id, type, read, ts } = notification;

  function openSubject(): void {
    if (!read) {
      markRead.mutate([id]);
    }
    const { name, params } = getNotificationRoute(notification);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <ListRow
      {...NOTIFICATION_STYLES[type]}
      title={title}
      subtitle={body}
      value={read ? formatTime(ts) : undefined}
      trailing={
        !read && (
          <View
            aria-label={t('notifications.unreadAt', { time: formatTime(ts) })}
          >
            <Chip icon="circle-medium" label={formatTime(ts)} />
          </View>
        )
      }
      hasChevron={false}
      onPress={openSubject}
    />
  );
}
