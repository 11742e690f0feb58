import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserSession } from '../../../runtime/useUserSession';
import { Button } from '../../../shared/components/Button';
import { CallEmergencyButton } from '../../../shared/components/CallButtons';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ActiveSos } from '../components/ActiveSos';
import { QueuedSos } from '../components/QueuedSos';
import { isSosActive } from '../services/sosController';

export function SosScreen({ navigation }: ScreenProps<'Sos'>) {
  const { t } = useTranslation();
  const { sos, outbox } = useUserSession();
  const { alert } = useStore(sos.store);
  const { calls, lastFailureMs } = useStore(outbox.store);
  const isOnline = useIsOnline();

  if (alert?.status === 'sending' && (lastFailureMs !== null || !isOnline)) {
    return <QueuedSos lastAttemptMs={lastFailureMs ?? alert.ts} />;
  }
  if (isSosActive(alert)) {
    return <ActiveSos alert={alert} />;
  }
  if (alert?.status === 'failed') {
    return (
      <Screen
        title="SOS"
        footer={
          <>
            <CallEmergencyButton variant="danger" />
            <Button
              variant="outline"
              icon="account-plus"
              label={t('contacts.open')}
              onPress={() => navigation.replace('Contacts')}
            />
          </>
        }
      >
        <EmptyState
          icon="account-alert"
          tone="danger"
          title={t('sos.failedTitle')}
          message={t('sos.failedMessage')}
        />
      </Screen>
    );
  }
  const isCancelQueued = calls.some(({ name }) => name === 'cancelSos');
  return (
    <Screen
      title="SOS"
      footer={
        <>
          <CallEmergencyButton variant="secondary" />
          <Button label={t('common.goHome')} onPress={navigation.popToTop} />
        </>
      }
    >
      <EmptyState
        icon="shield-check"
        tone="success"
        title={t('sos.cancelledTitle')}
        message={t(
          isCancelQueued ? 'sos.cancelQueuedMessage' : 'sos.cancelledMessage',
        )}
      />
    </Screen>
  );
}
