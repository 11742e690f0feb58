import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../runtime/useUserSession';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { CallEmergencyButton } from '../../../shared/components/CallButtons';
import { CountdownRing } from '../../../shared/components/CountdownRing';
import { Icon } from '../../../shared/components/Icon';
import { Screen } from '../../../shared/components/Screen';
import {
  usePermissions,
  useServices,
} from '../../../shared/hooks/useEnvironment';
import { isLocationGranted } from '../../../shared/services/backgroundTasks';
import { OUTBOX_RETRY_INTERVAL_MS } from '../../../shared/services/outbox';
import { ContactCallList } from './ContactCallList';

export function QueuedSos({ lastAttemptMs }: { lastAttemptMs: number }) {
  const { t } = useTranslation();
  const { sos } = useUserSession();
  const { backgroundExecution } = useServices();
  const { permissions } = usePermissions();
  const retriesInBackground =
    backgroundExecution.canRunWithoutLocation || isLocationGranted(permissions);
  return (
    <Screen
      title="SOS"
      footer={
        <>
          <CallEmergencyButton variant="danger" />
          <Button
            variant="secondary"
            label={t('sos.cancel')}
            onPress={sos.cancelAlert}
          />
        </>
      }
    >
      {!retriesInBackground && (
        <Banner icon="cellphone" message={t('sos.keepOpen')} />
      )}
      <CountdownRing
        size={148}
        color="warning"
        startAt={lastAttemptMs}
        endsAt={lastAttemptMs + OUTBOX_RETRY_INTERVAL_MS}
        isFilling
      >
        <Icon name="cloud-off-outline" size={64} color="warning" />
      </CountdownRing>
      <AppText
        role="heading"
        aria-live="assertive"
        variant="title"
        align="center"
      >
        {t('sos.queuedTitle')}
      </AppText>
      <AppText color="secondary" align="center">
        {t('sos.queuedMessage')}
      </AppText>
      <ContactCallList />
    </Screen>
  );
}
