import { useTranslation } from 'react-i18next';
import { ALARM_EVENT_RETENTION_DAYS } from '../../../../contracts/alarm';
import { Chip } from '../../../shared/components/Chip';
import { DayGroupedList } from '../../../shared/components/DayGroupedList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import type { AlarmEvent } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatTime } from '../../../shared/utils/formatters';
import { useEventPages } from '../api/sites';
import { SiteGate } from '../components/SiteGate';
import { ACTION_STYLES, describeEventSource } from '../utils/siteDisplay';

function EventRow({ event }: { event: AlarmEvent }) {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <ListRow
      {...ACTION_STYLES[event.action]}
      title={t(`alarm.events.${event.action}`)}
      titleColor={event.action === 'alarm' ? 'danger' : 'primary'}
      subtitle={describeEventSource(event, userId, t)}
      value={formatTime(event.ts)}
    />
  );
}

function AlarmHistory({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const { result, loadNextPage } = useEventPages(siteId);
  return (
    <Screen
      title={t('alarm.history')}
      isScrollable={false}
      headerRight={
        <Chip
          tone="secondary"
          label={t('common.lastDays', { count: ALARM_EVENT_RETENTION_DAYS })}
        />
      }
    >
      <QueryContent result={result}>
        {events =>
          events.length === 0 ? (
            <EmptyState
              icon="history"
              title={t('alarm.noEvents')}
              message={t('alarm.historyEmptyMessage')}
            />
          ) : (
            <DayGroupedList
              items={events}
              renderItem={event => <EventRow event={event} />}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function AlarmHistoryScreen({ route }: ScreenProps<'AlarmHistory'>) {
  return (
    <SiteGate siteId={route.params.siteId}>
      {site => <AlarmHistory siteId={site.id} />}
    </SiteGate>
  );
}
