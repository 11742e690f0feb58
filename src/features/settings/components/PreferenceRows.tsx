import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../contracts/accounts';
import { countrySchema } from '../../../../contracts/countries';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useCountry, useUpdateProfile } from '../../../shared/hooks/useAccount';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import {
  useEnvironment,
  useIsOnline,
  usePermissions,
} from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useLanguage } from '../../../shared/hooks/useFormatters';
import { ChoiceRow } from './ChoiceRow';
import { PermissionChip } from './PermissionChip';

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function PreferenceRows() {
  const { t } = useTranslation();
  const { deviceStore } = useEnvironment();
  const { permissions, requestPermission, openSettings } = usePermissions();
  const { showErrorToast } = useErrorText();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const selectedCountry = useCountry();
  const selectedLanguage = useLanguage();
  const updateProfile = useUpdateProfile();
  return (
    <RowGroup>
      <ChoiceRow
        icon="earth"
        title={t('profile.country')}
        message={t('profile.countryHint')}
        disabledReason={isOnline ? undefined : t('common.connectionRequired')}
        options={countrySchema.options.map(value => ({
          value,
          label: t(`countries.${value}`),
        }))}
        selectedValue={selectedCountry}
        onChange={country =>
          updateProfile.mutate({ country }, { onError: showErrorToast })
        }
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        selectedValue={selectedLanguage}
        onChange={language => deviceStore.setState({ language })}
      />
      <ListRow
        icon="bell-outline"
        title={t('settings.notifications')}
        trailing={
          permissions.notifications !== 'granted' && (
            <PermissionChip status={permissions.notifications} />
          )
        }
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="crosshairs-gps"
        title={t('settings.location')}
        subtitle={
          permissions.location === 'undetermined' &&
          t('settings.locationReason')
        }
        trailing={<PermissionChip status={permissions.location} />}
        hasChevron={false}
        onPress={
          permissions.location === 'undetermined'
            ? () => requestPermission('location')
            : openSettings
        }
      />
    </RowGroup>
  );
}
