import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../runtime/useUserSession';
import { Logo } from '../../../shared/components/Logo';
import { TextButton } from '../../../shared/components/TextButton';
import { useProfile } from '../../../shared/hooks/useAccount';
import { ProfileForm } from '../components/ProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useUserSession();
  const profile = useProfile().data;
  return (
    profile && (
      <ProfileForm
        profile={profile}
        title={t('profile.setupTitle')}
        submitLabel={t('common.continue')}
        headerLeft={<Logo size={34} />}
        headerRight={
          <TextButton label={t('profile.leave')} onPress={signOut} />
        }
      />
    )
  );
}
