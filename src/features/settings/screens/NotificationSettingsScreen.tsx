import { useTranslation } from 'react-i18next';
import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '../../../../contracts/notifications';
import { RowGroup } from '../../../shared/components/Card';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useProfile, useUpdateProfile } from '../../../shared/hooks/useAccount';
import {
  useDeviceState,
  useEnvironment,
  useIsOnline,
  usePermissions,
} from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { NotificationPermissionBanner } from '../../notifications/components/NotificationPermissionBanner';
import { PermissionChip } from '../components/PermissionChip';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  theft: 'car-emergency',
  zones: 'map-marker-radius',
  overspeed: 'speedometer',
  maintenance: 'wrench',
  alarm: 'shield-home',
  contacts: 'account-heart',
};

function DeviceSection() {
  const { t } = useTranslation();
  const { services, deviceStore } = useEnvironment();
  const { permissions, openSettings } = usePermissions();
  const isEnabled = useDeviceState(state => state.instantAlertsEnabled);
  const hasInstantAlerts = services.backgroundExecution.canRunWithoutLocation;
  return (
    <Section title={t('notificationSettings.thisPhone')}>
      <RowGroup>
        <ListRow
          icon="bell-outline"
          title={t('notificationSettings.permission')}
          trailing={<PermissionChip status={permissions.notifications} />}
          onPress={openSettings}
        />
        {hasInstantAlerts && (
          <SwitchRow
            icon="flash"
            title={t('notificationSettings.instantAlerts')}
            subtitle={t('notificationSettings.instantAlertsHint')}
            isOn={isEnabled}
            onChange={instantAlertsEnabled =>
              deviceStore.setState({ instantAlertsEnabled })
            }
          />
        )}
      </RowGroup>
      <FieldMessage
        hint={t(
          hasInstantAlerts
            ? 'notificationSettings.androidLimit'
            : 'notificationSettings.iosLimit',
        )}
      />
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { showErrorToast } = useErrorText();
  const isOnline = useIsOnline();
  const result = useProfile();
  const updateProfile = useUpdateProfile();
  const preferences = result.data?.notificationPreferences;
  return (
    <Screen title={t('settings.notifications')}>
      <NotificationPermissionBanner />
      <DeviceSection />
      <QueryContent result={result}>
        {() => (
          <Section title={t('notificationSettings.categoriesTitle')}>
            <RowGroup>
              {NOTIFICATION_CATEGORIES.map(category => (
                <SwitchRow
                  key={category}
                  icon={CATEGORY_ICONS[category]}
                  title={t(`notificationSettings.categories.${category}`)}
                  isOn={preferences?.[category] !== false}
                  disabled={!isOnline}
                  onChange={isOn =>
                    updateProfile.mutate(
                      {
                        notificationPreferences: {
                          ...preferences,
                          [category]: isOn,
                        },
                      },
                      { onError: showErrorToast },
                    )
                  }
                />
              ))}
            </RowGroup>
            <FieldMessage hint={t('notificationSettings.unmutable')} />
          </Section>
        )}
      </QueryContent>
    </Screen>
  );
}
