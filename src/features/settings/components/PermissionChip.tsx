import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';

const PERMISSION_TONES = {
  undetermined: 'secondary',
  denied: 'danger',
  foreground: 'warning',
  always: 'success',
  granted: 'success',
} as const;

export function PermissionChip({
  status,
}: {
  status: keyof typeof PERMISSION_TONES;
}) {
  const { t } = useTranslation();
  return (
    <Chip
      tone={PERMISSION_TONES[status]}
      label={t(`permissions.status.${status}`)}
    />
  );
}
