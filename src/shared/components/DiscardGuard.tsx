import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  isDirty: boolean;
  /** The form's mutations. While one is running or has succeeded, leaving loses nothing. */
  requests: { isPending: boolean; isSuccess: boolean }[];
}

/** Asks before the user leaves a form with unsaved changes. */
export function DiscardGuard({ isDirty, requests }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isSubmitted = requests.some(
    request => request.isPending || request.isSuccess,
  );
  usePreventRemove(isDirty && !isSubmitted, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
