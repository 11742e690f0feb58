import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { RowGroup } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { ListRow } from '../../../shared/components/ListRow';
import { OfflineBanner } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { useProfile } from '../../../shared/hooks/useAccount';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PreferenceRows } from '../components/PreferenceRows';
import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const result = useProfile();
  const profile = result.data;
  return (
    <Screen title={t('settings.title')}>
      <OfflineBanner result={result} />
      {profile && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={profile.displayName} />}
            title={profile.displayName}
            subtitle={profile.email}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            icon="shield-check-outline"
            title={t('services.title')}
            trailing={<Chip label={t(`services.plans.${profile.plan}`)} />}
            onPress={() => navigation.navigate('Services')}
          />
        </RowGroup>
      )}
      <Section title={t('settings.preferences')}>
        <PreferenceRows />
      </Section>
      <Section title={t('settings.help')}>
        <RowGroup>
          <ListRow
            icon="headset"
            title={t('support.title')}
            onPress={() => navigation.navigate('Support')}
          />
          <ListRow
            icon="file-document-outline"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('deletion.title')}
            titleColor="danger"
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
