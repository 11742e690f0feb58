import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { usePermissions } from '../../../shared/hooks/useEnvironment';
import { useContactNames } from '../../contacts/api/contacts';

/** An SOS never asks for permission, so this asks ahead once a contact could get the position. */
export function SosLocationBanner() {
  const { t } = useTranslation();
  const { permissions, requestPermission } = usePermissions();
  const hasViewers = useContactNames().viewerNames.length > 0;
  if (!hasViewers || permissions.location !== 'undetermined') {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="crosshairs-gps"
      message={t('permissions.sosLocationReason')}
      action={{
        label: t('permissions.allow'),
        onPress: () => requestPermission('location'),
      }}
    />
  );
}
