import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { useLanguage } from '../../../shared/hooks/useFormatters';
import { getErrorReason } from '../../../shared/services/requestError';

/** E-mails a code. A code sent moments ago is still valid, so that refusal counts as success. */
export function useRequestCode(onSent: (email: string) => void) {
  const { backend } = useServices();
  const language = useLanguage();
  return useMutation({
    async mutationFn(email: string) {
      try {
        await backend.callFunction('requestCode', { email, language });
      } catch (error) {
        if (getErrorReason(error) !== 'code_recently_sent') {
          throw error;
        }
      }
    },
    onSuccess: (_result, email) => onSent(email),
  });
}
