import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../../../contracts/geo';
import type { EmergencyType } from '../../../../contracts/notifications';
import { describeNotification } from '../../../../contracts/notificationText';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import {
  CallButton,
  CallEmergencyButton,
} from '../../../shared/components/CallButtons';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { Centered, Column, Row } from '../../../shared/components/Layout';
import { MapScreen } from '../../../shared/components/map/MapScreen';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { BackButton, Screen } from '../../../shared/components/Screen';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useAge, useLanguage } from '../../../shared/hooks/useFormatters';
import { useRegionAround } from '../../../shared/hooks/useRegionAround';
import type { AppNotification } from '../../../shared/types/documents';
import { formatTime, getFirstName } from '../../../shared/utils/formatters';
import { NOTIFICATION_STYLES } from '../../notifications/utils/notificationStyles';
import {
  PersonLayers,
  PositionDetails,
} from '../../sharing/components/PersonPosition';
import { SosBackground } from './SosBackground';

interface EmergencyProps {
  notification: Extract<AppNotification, { type: EmergencyType }>;
}

function EmergencyActions({
  notification: { id, params, acknowledgedAt },
}: EmergencyProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const acknowledgeAlert = useCallable('acknowledgeAlert', {
    onError: useErrorText().showErrorToast,
  });
  const name = getFirstName(params.senderName);
  return (
    <>
      {acknowledgedAt !== null && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message={t('incoming.acknowledged', { name })}
        />
      )}
      {!isOnline && (
        <Banner icon="cloud-off-outline" message={t('incoming.offline')} />
      )}
      {params.senderPhone ? (
        <CallButton
          variant="danger"
          label={t('common.callName', { name })}
          phoneNumber={params.senderPhone}
        />
      ) : null}
      <Row>
        {acknowledgedAt === null && (
          <Button
            fill
            variant="outline"
            icon="run-fast"
            label={t('incoming.onMyWay')}
            disabled={!isOnline}
            isLoading={acknowledgeAlert.isPending}
            onPress={() => acknowledgeAlert.mutate({ notificationId: id })}
          />
        )}
        <CallEmergencyButton fill variant="secondary" />
      </Row>
    </>
  );
}

export function IncomingEmergency({ notification }: EmergencyProps) {
  const { type, ts, position, params } = notification;
  const { t } = useTranslation();
  const { title } = describeNotification(notification, useLanguage());
  const region = useRegionAround(position);
  const age = useAge(ts);
  const timeChip = (
    <Chip
      {...NOTIFICATION_STYLES[type]}
      label={`${t(`incoming.kinds.${type}`)} · ${formatTime(ts)}, ${age}`}
    />
  );
  const actions = <EmergencyActions notification={notification} />;

  if (!position) {
    return (
      <Screen
        background={<SosBackground />}
        headerLeft={<BackButton variant="translucent" />}
        headerRight={timeChip}
        footer={actions}
      >
        <Centered>
          <ProgressRing size={160} color="primary" isPulsing>
            <Icon name={NOTIFICATION_STYLES[type].icon} size={72} />
          </ProgressRing>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText align="center">{t('incoming.locationUnavailable')}</AppText>
        </Centered>
      </Screen>
    );
  }
  return (
    <MapScreen
      region={region}
      tone="danger"
      header={
        <Column gap="xs">
          <Row>{timeChip}</Row>
          <AppText role="heading" variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <PositionDetails position={position} />
          <AppText selectable variant="caption" color="secondary">
            {formatCoordinates(position)}
          </AppText>
        </Column>
      }
      footer={actions}
    >
      <PersonLayers
        name={params.senderName}
        position={position}
        tone="danger"
      />
    </MapScreen>
  );
}
