import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useEnvironment';
import { useErrorText } from '../hooks/useErrorText';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';

export interface RequestState {
  isPending: boolean;
  error: Error | null;
}

interface SubmitButtonProps extends Omit<ButtonProps, 'isLoading' | 'fill'> {
  request?: RequestState;
}

/** A button whose action needs the server. It shows why it is disabled offline, and why it failed. */
export function SubmitButton({
  request,
  disabled,
  ...buttonProps
}: SubmitButtonProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {isOnline && request?.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={describeError(request.error)}
        />
      )}
      {!isOnline && (
        <AppText variant="caption" color="secondary" align="center">
          {t('common.connectionRequired')}
        </AppText>
      )}
      <Button
        {...buttonProps}
        disabled={disabled || !isOnline}
        isLoading={request?.isPending}
      />
    </Column>
  );
}
