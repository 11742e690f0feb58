import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../shared/hooks/useAccount';
import { useCloseScreen } from '../../../shared/hooks/useAppNavigation';
import { ProfileForm } from '../../auth/components/ProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const profile = useProfile().data;
  return (
    profile && (
      <ProfileForm
        profile={profile}
        title={t('profile.title')}
        submitLabel={t('common.save')}
        onSaved={closeScreen}
      />
    )
  );
}
