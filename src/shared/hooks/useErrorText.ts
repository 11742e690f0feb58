import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../contracts/time';
import { showToast } from '../../store/toastStore';
import { getErrorReason, RequestError } from '../services/requestError';
import { formatDuration } from '../utils/formatters';

/** The one mapping from a failed request to the text that the user sees. */
export function useErrorText() {
  const { t } = useTranslation();

  function describeError(error: unknown): string {
    const { remainingAttemptCount, retryAfterSeconds } =
      error instanceof RequestError ? error.details : {};
    const sentences: string[] = [t(`errors.${getErrorReason(error)}`)];
    if (remainingAttemptCount) {
      sentences.push(
        t('common.remainingAttempts', { count: remainingAttemptCount }),
      );
    }
    if (retryAfterSeconds) {
      sentences.push(
        t('common.retryAfter', {
          duration: formatDuration(retryAfterSeconds * SECOND_MS),
        }),
      );
    }
    return sentences.join(' ');
  }

  return {
    describeError,
    showErrorToast: (error: unknown) =>
      showToast(describeError(error), 'danger'),
  };
}
