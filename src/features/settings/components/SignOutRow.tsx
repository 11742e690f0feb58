import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserSession } from '../../../runtime/useUserSession';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';

export function SignOutRow() {
  const { t } = useTranslation();
  const session = useUserSession();
  const isOnline = useIsOnline();
  const isSharing = useStore(
    session.sharing.store,
    ({ sessions }) => sessions.length > 0,
  );
  const hasQueuedCalls = useStore(
    session.outbox.store,
    ({ calls }) => calls.length > 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: session.signOut,
    onError: useErrorText().showErrorToast,
  });
  const paragraphs = [
    hasQueuedCalls && t('settings.signOutQueued'),
    isSharing &&
      t(
        isOnline ? 'settings.signOutSharing' : 'settings.signOutSharingOffline',
      ),
    t('settings.signOutMessage'),
  ];
  return (
    <>
      <ListRow
        icon="logout"
        tone="secondary"
        title={t('settings.signOut')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={paragraphs.filter(Boolean).join('\n\n')}
          confirmLabel={t('settings.signOut')}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
