import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useCallable } from '../../../shared/hooks/useCallable';
import type { Vehicle } from '../../../shared/types/documents';

export function ReportTheftButton({
  vehicle,
  ...buttonProps
}: { vehicle: Vehicle } & Pick<ButtonProps, 'variant' | 'fill'>) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const reportTheft = useCallable('reportTheft', {
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <Button
        icon="alert-octagon-outline"
        label={t('theft.report')}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('theft.confirmTitle', { alias: vehicle.alias })}
          message={t('theft.confirmMessage')}
          confirmLabel={t('theft.confirm')}
          request={reportTheft}
          onConfirm={() => reportTheft.mutate({ vehicleId: vehicle.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
