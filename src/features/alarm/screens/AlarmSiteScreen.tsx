import { useTranslation } from 'react-i18next';
import { CallButton } from '../../../shared/components/CallButtons';
import { Chip } from '../../../shared/components/Chip';
import { OfflineBanner } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { useOperationsPhone } from '../../../shared/hooks/useDialer';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useSites } from '../api/sites';
import { CommandButtons } from '../components/CommandButtons';
import { SiteGate } from '../components/SiteGate';
import { SiteMenu } from '../components/SiteMenu';
import { SiteStatus } from '../components/SiteStatus';

export function AlarmSiteScreen({ route }: ScreenProps<'AlarmSite'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const phoneNumber = useOperationsPhone();
  const sites = useSites();
  return (
    <SiteGate siteId={route.params.siteId}>
      {site => (
        <Screen
          title={site.name}
          headerRight={
            site.ownerId !== userId && (
              <Chip
                tone="secondary"
                icon="account-key"
                label={t('guests.role')}
              />
            )
          }
          footer={
            <CallButton
              variant={site.triggeredAt ? 'danger' : 'secondary'}
              label={t('alarm.callOperations', { phoneNumber })}
              phoneNumber={phoneNumber}
            />
          }
        >
          <OfflineBanner result={sites} />
          <SiteStatus site={site} />
          <CommandButtons site={site} />
          <SiteMenu site={site} />
        </Screen>
      )}
    </SiteGate>
  );
}
