import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { AcknowledgementBanner } from '../../notifications/components/AcknowledgementBanner';
import { SosButton } from '../../sos/components/SosButton';
import { SosHoldOverlay } from '../../sos/components/SosHoldOverlay';
import { useEndEscort } from '../hooks/useEndEscort';

export function ExpiredEscort({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const endEscort = useEndEscort(sessionId);
  return (
    <Screen
      title={t('escort.title')}
      overlay={<SosHoldOverlay />}
      footer={<SosButton />}
    >
      <AcknowledgementBanner refId={sessionId} />
      <EmptyState
        icon="timer-alert-outline"
        tone="danger"
        title={t('escort.expiredTitle')}
        message={t('escort.expiredMessage')}
      />
      <Button
        icon="check"
        label={t('escort.fine')}
        onPress={() => endEscort('arrived')}
      />
    </Screen>
  );
}
