import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CODE_RESEND_INTERVAL_MS,
  EMAIL_CODE_LENGTH,
} from '../../../../contracts/accounts';
import { SECOND_MS } from '../../../../contracts/time';
import { AppText } from '../../../shared/components/AppText';
import { CodeInput } from '../../../shared/components/CodeInput';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useNow } from '../../../shared/hooks/useNow';
import { isTransientError } from '../../../shared/services/requestError';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatCountdown } from '../../../shared/utils/formatters';
import { showToast } from '../../../store/toastStore';
import { useRequestCode } from '../hooks/useRequestCode';

function ResendButton({ email, onSent }: { email: string; onSent(): void }) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingMs = sentAt + CODE_RESEND_INTERVAL_MS - useNow(SECOND_MS);
  const requestCode = useRequestCode(() => {
    setSentAt(Date.now());
    showToast(t('auth.codeResent'));
    onSent();
  });
  if (remainingMs > 0) {
    return (
      <AppText variant="caption" color="secondary" align="center">
        {t('auth.resendIn', { time: formatCountdown(remainingMs) })}
      </AppText>
    );
  }
  return (
    <SubmitButton
      variant="link"
      label={t('auth.resendCode')}
      request={requestCode}
      onPress={() => requestCode.mutate(email)}
    />
  );
}

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { backend } = useServices();
  const { describeError } = useErrorText();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    async mutationFn(enteredCode: string) {
      const { token } = await backend.callFunction('verifyCode', {
        email,
        code: enteredCode,
      });
      await backend.signIn(token);
    },
    onError(error) {
      if (!isTransientError(error)) {
        setCode('');
      }
    },
  });

  function changeCode(digits: string): void {
    setCode(digits);
    if (
      digits.length === EMAIL_CODE_LENGTH &&
      digits !== code &&
      !signIn.isPending
    ) {
      signIn.mutate(digits);
    }
  }

  return (
    <Screen
      footer={
        <>
          <ResendButton email={email} onSent={signIn.reset} />
          <SubmitButton
            label={t(
              signIn.error && isTransientError(signIn.error)
                ? 'common.retry'
                : 'auth.signIn',
            )}
            disabled={code.length < EMAIL_CODE_LENGTH}
            request={{
              isPending: signIn.isPending || signIn.isSuccess,
              error: null,
            }}
            onPress={() => signIn.mutate(code)}
          />
        </>
      }
    >
      <AppText role="heading" variant="title">
        {t('auth.checkEmail')}
      </AppText>
      <AppText color="secondary">
        {t('auth.codeSentTo')} <AppText variant="bodyBold">{email}</AppText>
      </AppText>
      <CodeInput
        label={t('auth.code')}
        value={code}
        onChange={changeCode}
        cellCount={EMAIL_CODE_LENGTH}
        hasError={signIn.isError && !code}
      />
      <FieldMessage
        error={signIn.error && describeError(signIn.error)}
        hint={t('auth.codeHint')}
      />
    </Screen>
  );
}
