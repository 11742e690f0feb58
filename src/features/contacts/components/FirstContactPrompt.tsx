import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

export function InviteActions({ variant }: { variant: 'primary' | 'outline' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        variant={variant}
        icon="account-plus"
        label={t('contacts.invite')}
        onPress={() => navigation.navigate('InviteContact')}
      />
      <Button
        variant="link"
        label={t('invites.haveCode')}
        onPress={() => navigation.navigate('EnterInviteCode')}
      />
    </>
  );
}

export function FirstContactPrompt() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-heart"
      title={t('contacts.emptyTitle')}
      message={t('contacts.emptyMessage')}
    >
      <InviteActions variant="primary" />
    </EmptyState>
  );
}
