import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceholderScreen } from '../../../shared/components/QueryContent';
import {
  ServiceInactiveScreen,
  UnavailableScreen,
} from '../../../shared/components/UnavailableScreen';
import type { AlarmSite } from '../../../shared/types/documents';
import { useAvailableSites, useSites } from '../api/sites';

interface SiteGateProps {
  siteId: string;
  children(site: AlarmSite): ReactNode;
}

/** Renders a site's screen, or else the loading, suspended or revoked state. */
export function SiteGate({ siteId, children }: SiteGateProps) {
  const { t } = useTranslation();
  const result = useSites();
  const site = useAvailableSites().find(({ id }) => id === siteId);
  if (site) {
    return children(site);
  }
  if (!result.data) {
    return <PlaceholderScreen result={result} skeleton="ring" />;
  }
  if (result.data.some(({ id }) => id === siteId)) {
    return <ServiceInactiveScreen />;
  }
  return (
    <UnavailableScreen
      icon="shield-off-outline"
      title={t('alarm.noAccessTitle')}
      message={t('alarm.noAccessMessage')}
    />
  );
}
