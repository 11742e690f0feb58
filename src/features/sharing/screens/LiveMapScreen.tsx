import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../../contracts/time';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { CallButton } from '../../../shared/components/CallButtons';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Column } from '../../../shared/components/Layout';
import { MapScreen } from '../../../shared/components/map/MapScreen';
import {
  OfflineBanner,
  PlaceholderScreen,
} from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { UnavailableScreen } from '../../../shared/components/UnavailableScreen';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import { useHasPassed } from '../../../shared/hooks/useNow';
import { useRegionAround } from '../../../shared/hooks/useRegionAround';
import type { ShareSession } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatTime, getFirstName } from '../../../shared/utils/formatters';
import { useIncomingSessions, useLivePoint } from '../api/sessions';
import { PersonLayers, PositionDetails } from '../components/PersonPosition';
import { TimeLeftText } from '../components/TimeLeftText';

/** Three missed uploads of a phone that is standing still. */
const STALE_POINT_AGE_MS = 3 * MINUTE_MS;

function CallSenderButton({
  session: { userName, userPhone },
}: {
  session: ShareSession;
}) {
  const { t } = useTranslation();
  return userPhone ? (
    <CallButton
      variant="outline"
      label={t('common.callName', { name: getFirstName(userName) })}
      phoneNumber={userPhone}
    />
  ) : null;
}

function LiveMap({ session }: { session: ShareSession }) {
  const { t } = useTranslation();
  const result = useLivePoint(session.id);
  const point = result.data;
  const region = useRegionAround(point);
  const isStale = useHasPassed(point ? point.ts + STALE_POINT_AGE_MS : null);
  return (
    <MapScreen
      region={region}
      isLive
      banners={
        <>
          <OfflineBanner result={result} />
          {point === null && (
            <Banner
              tone="accent"
              icon="satellite-variant"
              message={t('sharing.awaitingPosition')}
            />
          )}
          {isStale && (
            <Banner
              icon="clock-alert-outline"
              message={t('sharing.stalePosition')}
            />
          )}
        </>
      }
      header={
        <Column>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {session.userName}
          </AppText>
          <AppText variant="bodyBold" color="accent">
            <TimeLeftText endsAt={session.endsAt} />
          </AppText>
          {point && <PositionDetails position={point} />}
        </Column>
      }
      footer={<CallSenderButton session={session} />}
    >
      {point && (
        <PersonLayers name={session.userName} position={point} tone="accent" />
      )}
    </MapScreen>
  );
}

export function LiveMapScreen({ route }: ScreenProps<'LiveMap'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const result = useIncomingSessions();
  const session = result.data?.find(({ id }) => id === route.params.sessionId);
  const hasEnded = useHasPassed(session?.endsAt ?? null);
  if (!result.data) {
    return <PlaceholderScreen result={result} skeleton="mapCards" />;
  }
  if (!session || hasEnded) {
    return (
      <UnavailableScreen
        icon="map-marker-off-outline"
        title={t('sharing.endedTitle')}
        message={t('sharing.endedMessage')}
      />
    );
  }
  if (session.viewerIds.includes(userId)) {
    return <LiveMap session={session} />;
  }
  return (
    <Screen footer={<CallSenderButton session={session} />}>
      <EmptyState
        icon="walk"
        title={t('sharing.noLocationTitle', { name: session.userName })}
        message={t('sharing.noLocationMessage', {
          time: session.endsAt && formatTime(session.endsAt),
        })}
      />
    </Screen>
  );
}
