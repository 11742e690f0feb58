import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { Logo } from '../../../shared/components/Logo';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { useProfile } from '../../../shared/hooks/useAccount';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { getFirstName } from '../../../shared/utils/formatters';
import { ReceivedInvites } from '../../contacts/components/ReceivedInvites';
import { useUnreadNotifications } from '../../notifications/api/notifications';
import { NotificationPermissionBanner } from '../../notifications/components/NotificationPermissionBanner';
import { IncomingSessions } from '../../sharing/components/IncomingSessions';
import { SosButton } from '../../sos/components/SosButton';
import { SosHoldOverlay } from '../../sos/components/SosHoldOverlay';
import { SosLocationBanner } from '../../sos/components/SosLocationBanner';
import { CriticalAlerts } from '../components/CriticalAlerts';
import { OwnActivity } from '../components/OwnActivity';
import {
  AlarmSection,
  SafetySection,
  VehiclesSection,
} from '../components/ServiceSections';

function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().length;
  return (
    <>
      <IconButton
        icon="bell-outline"
        label={t('notifications.buttonLabel', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

/** The SOS button is outside the loaded content, so it works before any data arrives. */
export function HomeScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen
      title={
        profile.data
          ? t('home.greeting', { name: getFirstName(profile.data.displayName) })
          : 'Tero'
      }
      headerLeft={<Logo size={34} />}
      headerRight={<HeaderActions />}
      overlay={<SosHoldOverlay />}
      footer={<SosButton />}
    >
      <OwnActivity />
      <QueryContent result={profile} skeleton="mapCards">
        {() => (
          <>
            <NotificationPermissionBanner />
            <SosLocationBanner />
            <CriticalAlerts />
            <ReceivedInvites />
            <IncomingSessions />
            <VehiclesSection />
            <AlarmSection />
            <SafetySection />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
