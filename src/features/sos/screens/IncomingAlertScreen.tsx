import { useTranslation } from 'react-i18next';
import { isEmergency } from '../../../../contracts/notifications';
import { describeNotification } from '../../../../contracts/notificationText';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import { PlaceholderScreen } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { UnavailableScreen } from '../../../shared/components/UnavailableScreen';
import {
  useFormatters,
  useLanguage,
} from '../../../shared/hooks/useFormatters';
import type { ScreenProps } from '../../../shared/types/navigation';
import { capitalizeText } from '../../../shared/utils/formatters';
import { useNotification } from '../../notifications/api/notifications';
import { NOTIFICATION_STYLES } from '../../notifications/utils/notificationStyles';
import { IncomingEmergency } from '../components/IncomingEmergency';

export function IncomingAlertScreen({
  route,
  navigation,
}: ScreenProps<'IncomingAlert'>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const language = useLanguage();
  const result = useNotification(route.params.notificationId);
  const notification = result.data;
  if (notification === undefined) {
    return <PlaceholderScreen result={result} skeleton="mapCards" />;
  }
  if (notification === null) {
    return (
      <UnavailableScreen
        icon="bell-off-outline"
        title={t('incoming.missingTitle')}
        message={t('incoming.missingMessage')}
      />
    );
  }
  if (isEmergency(notification) && !notification.resolvedAt) {
    return <IncomingEmergency notification={notification} />;
  }
  const { title, body } = describeNotification(notification, language);
  return (
    <Screen
      headerRight={
        <Chip
          tone="secondary"
          label={capitalizeText(
            formatDayAndTime(notification.resolvedAt ?? notification.ts),
          )}
        />
      }
      footer={
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }
    >
      {isEmergency(notification) ? (
        <EmptyState
          icon="shield-check"
          tone="success"
          title={t('incoming.resolvedTitle')}
          message={t('incoming.resolvedMessage', {
            name: notification.params.senderName,
          })}
        />
      ) : (
        <EmptyState
          {...NOTIFICATION_STYLES[notification.type]}
          title={title}
          message={body}
        />
      )}
    </Screen>
  );
}
