import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore';
import { useCountry } from './useAccount';
import { useServices } from './useEnvironment';

/** Returns a function that opens the phone app, or shows the number if there is none. */
export function useDialer(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  return phoneNumber =>
    system
      .dialNumber(phoneNumber)
      .catch(() =>
        showToast(t('common.dialFailed', { phoneNumber }), 'danger'),
      );
}

export function useOperationsPhone(): string {
  return useServices().config.operationsPhones[useCountry()];
}
