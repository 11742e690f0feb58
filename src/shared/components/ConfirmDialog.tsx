import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { SubmitButton, type RequestState } from './SubmitButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Set when confirming calls the server. */
  request?: RequestState;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  request,
  isLoading,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const confirmProps = {
    variant: 'danger',
    label: confirmLabel,
    onPress: onConfirm,
  } as const;
  return (
    <ModalSheet
      title={title}
      message={message}
      tone="danger"
      onClose={onClose}
      footer={
        <>
          {request ? (
            <SubmitButton {...confirmProps} request={request} />
          ) : (
            <Button {...confirmProps} isLoading={isLoading} />
          )}
          <Button
            variant="secondary"
            label={t('common.goBack')}
            onPress={onClose}
          />
        </>
      }
    />
  );
}
