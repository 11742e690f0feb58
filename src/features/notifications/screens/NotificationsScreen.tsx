import { useTranslation } from 'react-i18next';
import { DayGroupedList } from '../../../shared/components/DayGroupedList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { TextButton } from '../../../shared/components/TextButton';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import {
  useMarkRead,
  useNotificationPages,
  useUnreadNotifications,
} from '../api/notifications';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { NotificationRow } from '../components/NotificationRow';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { showErrorToast } = useErrorText();
  const isOnline = useIsOnline();
  const unreadIds = useUnreadNotifications().map(({ id }) => id);
  const markRead = useMarkRead();
  return (
    unreadIds.length > 0 && (
      <TextButton
        label={t('notifications.markAllRead')}
        disabled={!isOnline}
        onPress={() => markRead.mutate(unreadIds, { onError: showErrorToast })}
      />
    )
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { result, loadNextPage } = useNotificationPages();
  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      headerRight={<MarkAllReadButton />}
    >
      <NotificationPermissionBanner />
      <QueryContent result={result}>
        {notifications =>
          notifications.length === 0 ? (
            <EmptyState
              icon="bell-check-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          ) : (
            <DayGroupedList
              items={notifications}
              renderItem={item => <NotificationRow notification={item} />}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
