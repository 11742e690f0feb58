import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { RowGroup } from '../../../shared/components/Card';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useCallable } from '../../../shared/hooks/useCallable';
import { showToast } from '../../../store/toastStore';

const DELETED_DATA = [
  { name: 'vehicles', icon: 'car' },
  { name: 'alarms', icon: 'shield-home' },
  { name: 'contacts', icon: 'account-heart' },
  { name: 'profile', icon: 'account' },
] as const;

/** The app signs out by itself when the server deletes the profile. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deleteAccount = useCallable('deleteAccount', {
    onSuccess: () => showToast(t('deletion.done')),
  });
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <ConfirmButton
          variant="danger"
          icon="trash-can-outline"
          label={t('deletion.title')}
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          request={deleteAccount}
          onConfirm={() => deleteAccount.mutate({})}
        />
      }
    >
      <AppText color="secondary">{t('deletion.introduction')}</AppText>
      <RowGroup>
        {DELETED_DATA.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="danger"
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.body`)}
          />
        ))}
      </RowGroup>
      <Banner
        icon="information-outline"
        message={t('deletion.contractNotice')}
      />
    </Screen>
  );
}
