import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../../contracts/time';
import { useUserSession } from '../../../runtime/useUserSession';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { MapPin } from '../../../shared/components/map/MapPin';
import { MapScreen } from '../../../shared/components/map/MapScreen';
import { MovingMarker } from '../../../shared/components/map/MovingMarker';
import {
  OptionButton,
  OptionGroup,
} from '../../../shared/components/OptionGroup';
import { CountdownText } from '../../../shared/components/TimeText';
import { useProfile } from '../../../shared/hooks/useAccount';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useRegionAround } from '../../../shared/hooks/useRegionAround';
import { formatTime } from '../../../shared/utils/formatters';
import {
  LocationPermissionBanner,
  StartSessionButton,
} from '../components/LocationPermission';
import { ViewersCard } from '../components/ViewersCard';
import { useOwnPosition } from '../hooks/useOwnPosition';
import { useOwnTracking } from '../hooks/useOwnSessions';

function TrackingHeader({
  isActive,
  endsAt,
}: {
  isActive: boolean;
  endsAt: number | null;
}) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row>
        <Column fill>
          <AppText role="heading" variant="heading">
            {t(isActive ? 'tracking.active' : 'tracking.title')}
          </AppText>
        </Column>
        {isActive && (
          <Chip tone="success" icon="circle-medium" label={t('sharing.live')} />
        )}
      </Row>
      <AppText variant="caption" color="secondary">
        {endsAt === null
          ? t('tracking.endsManually')
          : t('tracking.endsAt', { time: formatTime(endsAt) })}
      </AppText>
    </Column>
  );
}

function DurationOptions({
  durationMinutes,
  onChange,
}: {
  durationMinutes: number | null;
  onChange(durationMinutes: number | null): void;
}) {
  const { t } = useTranslation();
  const options = [
    { value: 15, label: '15', caption: 'min' },
    { value: 30, label: '30', caption: 'min' },
    { value: 60, label: '1', caption: t('time.hours', { count: 1 }) },
    { value: 120, label: '2', caption: t('time.hours', { count: 2 }) },
  ];
  const hasUnlimitedTracking = useProfile().data?.unlimitedTracking;
  return (
    <>
      <OptionGroup<number | null>
        label={t('sharing.duration')}
        options={options}
        selectedValue={durationMinutes}
        onChange={onChange}
      />
      {hasUnlimitedTracking && (
        <OptionButton
          label={t('tracking.unlimited')}
          isSelected={durationMinutes === null}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}

export function TrackingScreen() {
  const { t } = useTranslation();
  const { sharing } = useUserSession();
  const session = useOwnTracking();
  const position = useOwnPosition(session !== undefined);
  const region = useRegionAround(position);
  const [durationMinutes, setDurationMinutes] = useState<number | null>(30);
  const startTracking = useCallable('startTracking');
  const plannedEndsAt =
    durationMinutes === null ? null : Date.now() + durationMinutes * MINUTE_MS;

  return (
    <MapScreen
      region={region}
      isLive
      banners={<LocationPermissionBanner />}
      header={
        <TrackingHeader
          isActive={session !== undefined}
          endsAt={session ? session.endsAt : plannedEndsAt}
        />
      }
      body={
        <>
          {!session && (
            <DurationOptions
              durationMinutes={durationMinutes}
              onChange={setDurationMinutes}
            />
          )}
          {session?.endsAt ? (
            <AppText role="timer" variant="display" align="center">
              <CountdownText endsAt={session.endsAt} />
            </AppText>
          ) : null}
          <ViewersCard />
        </>
      }
      footer={
        session ? (
          <Button
            variant="danger"
            icon="stop"
            label={t('tracking.stop')}
            onPress={() => sharing.endSession(session.id, 'cancelled')}
          />
        ) : (
          <StartSessionButton
            icon="map-marker-radius"
            label={t('tracking.start')}
            sharesLocation
            request={startTracking}
            onStart={() =>
              startTracking.mutate({
                sessionId: sharing.createSessionId(),
                durationMinutes,
              })
            }
          />
        )
      }
    >
      {position && (
        <MovingMarker position={position}>
          <MapPin
            name={t('tracking.ownPosition')}
            icon="account"
            tone={session ? 'success' : 'accent'}
          />
        </MovingMarker>
      )}
    </MapScreen>
  );
}
