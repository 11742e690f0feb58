import { useTranslation } from 'react-i18next';
import type { EndReason } from '../../../../contracts/sharing';
import { useUserSession } from '../../../runtime/useUserSession';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { showToast } from '../../../store/toastStore';

/** Works offline too: Home shows a banner until the server has the answer. */
export function useEndEscort(
  sessionId: string,
): (endReason: EndReason) => void {
  const { t } = useTranslation();
  const { sharing } = useUserSession();
  const navigation = useAppNavigation();
  return endReason => {
    navigation.popToTop();
    sharing.endSession(sessionId, endReason);
    showToast(t('escort.ended'));
  };
}
