import { useTranslation } from 'react-i18next';
import { describeNotification } from '../../../../contracts/notificationText';
import { DAY_MS } from '../../../../contracts/time';
import { Banner } from '../../../shared/components/Banner';
import { useAge, useLanguage } from '../../../shared/hooks/useFormatters';
import type { Vehicle } from '../../../shared/types/documents';
import { formatTime } from '../../../shared/utils/formatters';
import {
  useMarkRead,
  useNotification,
  useUnreadTheftAlertIds,
} from '../../notifications/api/notifications';
import { useVehicleStatus } from '../hooks/useVehicleStatus';
import { VehicleOfflineBanner } from './VehicleGate';

function StaleBanner({ lastFixMs }: { lastFixMs: number }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="clock-alert-outline"
      message={t('vehicles.stale', { age: useAge(lastFixMs) })}
    />
  );
}

function TheftAlertBanner({
  vehicleId,
  notificationId,
}: {
  vehicleId: string;
  notificationId: string;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const unreadIds = useUnreadTheftAlertIds(vehicleId);
  const markRead = useMarkRead();
  const notification = useNotification(notificationId).data;
  if (!notification) {
    return null;
  }
  const { title, body } = describeNotification(notification, language);
  return (
    <Banner
      tone="danger"
      icon="car-emergency"
      message={`${formatTime(notification.ts)} · ${title}. ${body}.`}
      action={
        unreadIds.length > 0
          ? {
              label: t('theft.dismiss'),
              onPress: () => markRead.mutate(unreadIds),
            }
          : undefined
      }
    />
  );
}

interface VehicleBannersProps {
  vehicle: Vehicle;
  theftNotificationId: string | undefined;
  hasMapFailed: boolean;
}

export function VehicleBanners({
  vehicle,
  theftNotificationId,
  hasMapFailed,
}: VehicleBannersProps) {
  const { t } = useTranslation();
  const { lastFix, theftReportedAt } = vehicle;
  const isStale = useVehicleStatus(vehicle) === 'offline' || hasMapFailed;
  return (
    <>
      {theftNotificationId ? (
        <TheftAlertBanner
          vehicleId={vehicle.id}
          notificationId={theftNotificationId}
        />
      ) : null}
      {theftReportedAt !== null && Date.now() - theftReportedAt < DAY_MS && (
        <Banner
          tone="accent"
          icon="shield-check"
          message={t('theft.reported', { time: formatTime(theftReportedAt) })}
        />
      )}
      <VehicleOfflineBanner />
      {!lastFix && (
        <Banner
          tone="accent"
          icon="satellite-variant"
          message={t('vehicles.awaitingFirstFix')}
        />
      )}
      {lastFix && isStale && <StaleBanner lastFixMs={lastFix.ts} />}
    </>
  );
}
