import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALARM_EVENT_RETENTION_DAYS } from '../../../../contracts/alarm';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { AlarmSite } from '../../../shared/types/documents';
import { showToast } from '../../../store/toastStore';
import { useGuests, useSchedules } from '../api/sites';
import { PinSheet } from './PinSheet';

function SchedulesRow({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useAppNavigation();
  const [nextRun] = (useSchedules(siteId).data ?? [])
    .flatMap(({ action, nextRunAt }) =>
      nextRunAt ? { action, nextRunAt } : [],
    )
    .sort((first, second) => first.nextRunAt - second.nextRunAt);
  const subtitle = nextRun
    ? t(`schedules.next.${nextRun.action}`, {
        time: formatDayAndTime(nextRun.nextRunAt),
      })
    : t('schedules.none');
  return (
    <ListRow
      icon="calendar-clock"
      title={t('schedules.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('AlarmSchedules', { siteId })}
    />
  );
}

function GuestsRow({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guests = useGuests(siteId).data ?? [];
  const acceptedText = t('guests.acceptedCount', {
    count: guests.filter(({ status }) => status === 'accepted').length,
  });
  const pendingCount = guests.filter(
    ({ status }) => status === 'pending',
  ).length;
  const subtitle =
    pendingCount > 0
      ? `${acceptedText}, ${t('guests.pendingCount', { count: pendingCount })}`
      : acceptedText;
  return (
    <ListRow
      icon="account-key"
      title={t('guests.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Guests', { siteId })}
    />
  );
}

function ChangePinRow({ site }: { site: AlarmSite }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="dialpad"
        title={t('pin.change')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinSheet
          site={site}
          purpose={t('pin.purposes.change')}
          actionLabel={t('common.save')}
          onSuccess={() => {
            setIsOpen(false);
            showToast(t('pin.changed'));
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A guest has only the history and their own PIN. */
export function SiteMenu({ site }: { site: AlarmSite }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isOwner = site.ownerId === userId;
  return (
    <RowGroup>
      {isOwner && <SchedulesRow siteId={site.id} />}
      <ListRow
        icon="history"
        title={t('alarm.history')}
        subtitle={t('common.lastDays', { count: ALARM_EVENT_RETENTION_DAYS })}
        onPress={() => navigation.navigate('AlarmHistory', { siteId: site.id })}
      />
      {isOwner && <GuestsRow siteId={site.id} />}
      {site.memberIdsWithPin.includes(userId) && <ChangePinRow site={site} />}
    </RowGroup>
  );
}
