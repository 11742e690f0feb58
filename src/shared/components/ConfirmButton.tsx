import { useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { RequestState } from './SubmitButton';

interface ConfirmButtonProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant'
> {
  title: string;
  message: string;
  confirmLabel: string;
  request?: RequestState;
  onConfirm(): void;
}

/** A destructive action behind a confirmation. The action is expected to unmount it. */
export function ConfirmButton({
  label,
  icon,
  variant = 'dangerLink',
  ...dialogProps
}: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={icon}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog {...dialogProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
