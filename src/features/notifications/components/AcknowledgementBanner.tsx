import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useAcknowledgerNames } from '../api/notifications';

/** Shows who is on the way in answer to the SOS or expired escort `refId`. */
export function AcknowledgementBanner({ refId }: { refId: string }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const names = useAcknowledgerNames(refId);
  return (
    names.length > 0 && (
      <Banner
        tone="success"
        icon="run-fast"
        message={t('sos.acknowledged', {
          count: names.length,
          names: formatList(names),
        })}
      />
    )
  );
}
