import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../contracts/time';
import { useUserSession } from '../../../runtime/useUserSession';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CallEmergencyButton } from '../../../shared/components/CallButtons';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { CountdownRing } from '../../../shared/components/CountdownRing';
import { Icon } from '../../../shared/components/Icon';
import { Centered, Column } from '../../../shared/components/Layout';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { BackButton, Screen } from '../../../shared/components/Screen';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useHasPassed, useNow } from '../../../shared/hooks/useNow';
import { useContactNames } from '../../contacts/api/contacts';
import { AcknowledgementBanner } from '../../notifications/components/AcknowledgementBanner';
import { SOS_CANCEL_WINDOW_MS, type OwnSos } from '../services/sosController';
import { SosBackground } from './SosBackground';

const RING_SIZE = 200;

function CancelWindowButton({
  endsAt,
  onPress,
}: {
  endsAt: number;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const seconds = Math.max(
    1,
    Math.ceil((endsAt - useNow(SECOND_MS)) / SECOND_MS),
  );
  return (
    <Button
      variant="light"
      label={t('sos.cancelMistake', { seconds })}
      onPress={onPress}
    />
  );
}

function Recipients({ hasPosition }: { hasPosition: boolean }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { viewerNames, nonViewerNames } = useContactNames();
  const names = [...viewerNames, ...nonViewerNames];
  const positionText =
    viewerNames.length > 0
      ? t('sos.withPosition', {
          count: viewerNames.length,
          names: formatList(viewerNames),
        })
      : t('sos.noViewers');
  return (
    <Column>
      {names.length > 0 && (
        <AppText align="center">
          {t('sos.sentTo', { names: formatList(names) })}
        </AppText>
      )}
      <AppText align="center">
        {hasPosition ? positionText : t('sos.withoutPosition')}
      </AppText>
    </Column>
  );
}

export function ActiveSos({ alert }: { alert: OwnSos }) {
  const { t } = useTranslation();
  const { sos } = useUserSession();
  const cancelDeadline = alert.ts + SOS_CANCEL_WINDOW_MS;
  const isInCancelWindow = !useHasPassed(cancelDeadline);
  const isSent = alert.status === 'sent';
  const icon = <Icon name={isSent ? 'check-bold' : 'access-point'} size={88} />;
  return (
    <Screen
      background={<SosBackground />}
      headerLeft={<BackButton variant="translucent" />}
      footer={
        <>
          {isInCancelWindow ? (
            <CancelWindowButton
              endsAt={cancelDeadline}
              onPress={sos.cancelAlert}
            />
          ) : (
            <ConfirmButton
              variant="light"
              icon="shield-check"
              label={t('sos.safe')}
              title={t('sos.safeTitle')}
              message={t('sos.safeMessage')}
              confirmLabel={t('sos.cancel')}
              onConfirm={sos.cancelAlert}
            />
          )}
          <CallEmergencyButton variant="lightOutline" />
        </>
      }
    >
      <Centered>
        {isInCancelWindow ? (
          <CountdownRing
            size={RING_SIZE}
            color="primary"
            startAt={alert.ts}
            endsAt={cancelDeadline}
          >
            {icon}
          </CountdownRing>
        ) : (
          <ProgressRing size={RING_SIZE} color="primary" isPulsing={!isSent}>
            {icon}
          </ProgressRing>
        )}
        <AppText
          role="heading"
          aria-live="assertive"
          variant="title"
          align="center"
        >
          {t(isSent ? 'sos.sentTitle' : 'sos.sendingTitle')}
        </AppText>
        {isSent ? (
          <Recipients hasPosition={alert.position !== null} />
        ) : (
          <AppText align="center">{t('sos.sendingMessage')}</AppText>
        )}
        {isSent && <AcknowledgementBanner refId={alert.alertId} />}
      </Centered>
    </Screen>
  );
}
