import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserSession } from '../../../runtime/useUserSession';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { ListRow, type ListRowProps } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { capitalizeText } from '../../../shared/utils/formatters';
import { TimeLeftText } from '../../sharing/components/TimeLeftText';
import {
  useOwnEscort,
  useOwnTracking,
} from '../../sharing/hooks/useOwnSessions';
import { isSosActive } from '../../sos/services/sosController';

function ActivityCard(props: ListRowProps) {
  return (
    <Card tone={props.tone}>
      <ListRow {...props} />
    </Card>
  );
}

/** The user's own SOS, escort and tracking, and any message still waiting for a connection. */
export function OwnActivity() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useAppNavigation();
  const { sos, outbox } = useUserSession();
  const { alert } = useStore(sos.store);
  const hasQueuedUpdate = useStore(
    outbox.store,
    ({ calls, lastFailureMs }) =>
      lastFailureMs !== null && calls.some(({ name }) => name !== 'sendSos'),
  );
  const tracking = useOwnTracking();
  const escort = useOwnEscort();
  return (
    <>
      {hasQueuedUpdate && (
        <Banner icon="cloud-upload-outline" message={t('home.queuedUpdate')} />
      )}
      {isSosActive(alert) && (
        <ActivityCard
          icon="alarm-light"
          tone="danger"
          title={t(
            alert.status === 'sent' ? 'home.sosActive' : 'sos.queuedTitle',
          )}
          subtitle={capitalizeText(formatDayAndTime(alert.ts))}
          onPress={() => navigation.navigate('Sos')}
        />
      )}
      {escort.session && (
        <ActivityCard
          icon={escort.isExpired ? 'timer-alert-outline' : 'walk'}
          tone={escort.isExpired ? 'danger' : 'success'}
          title={t(
            escort.isExpired ? 'escort.expiredTitle' : 'home.escortActive',
          )}
          subtitle={
            escort.isExpired ? (
              t('home.escortExpired')
            ) : (
              <TimeLeftText endsAt={escort.session.endsAt} />
            )
          }
          onPress={() => navigation.navigate('Escort')}
        />
      )}
      {tracking && (
        <ActivityCard
          icon="map-marker-radius"
          tone="success"
          title={t('tracking.active')}
          subtitle={<TimeLeftText endsAt={tracking.endsAt} />}
          onPress={() => navigation.navigate('Tracking')}
        />
      )}
    </>
  );
}
