import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Tile } from '../../../shared/components/Tile';
import { useHasService } from '../../../shared/hooks/useAccount';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAvailableSites, useSites } from '../../alarm/api/sites';
import { SiteRow } from '../../alarm/components/SiteRow';
import { useContacts } from '../../contacts/api/contacts';
import { FirstContactPrompt } from '../../contacts/components/FirstContactPrompt';
import { useVehicleIds } from '../../vehicles/api/vehicles';
import { VehicleCard } from '../../vehicles/components/VehicleCard';

export function VehiclesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasService = useHasService('auto');
  const vehicleIds = useVehicleIds().data;
  if (!hasService || !vehicleIds) {
    return null;
  }
  const [firstVehicleId] = vehicleIds;
  if (!firstVehicleId) {
    return (
      <Section title={t('vehicles.title')}>
        <Card>
          <ListRow
            icon="car-connected"
            title={t('vehicles.add')}
            subtitle={t('home.addVehicleHint')}
            onPress={() => navigation.navigate('AddVehicle')}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={t('vehicles.title')}
      action={{
        label: t('home.seeVehicles', { count: vehicleIds.length }),
        onPress: () => navigation.navigate('VehicleList'),
      }}
    >
      <VehicleCard vehicleId={firstVehicleId} />
    </Section>
  );
}

export function AlarmSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasService = useHasService('home');
  const isLoaded = useSites().data !== undefined;
  const sites = useAvailableSites();
  if (sites.length === 0 && !(hasService && isLoaded)) {
    return null;
  }
  return (
    <Section title={t('alarm.title')}>
      <RowGroup>
        {sites.map(site => (
          <SiteRow key={site.id} site={site} />
        ))}
        {sites.length === 0 && (
          <ListRow
            icon="shield-home"
            tone="secondary"
            title={t('home.noSiteTitle')}
            subtitle={t('home.noSiteMessage')}
            onPress={() => navigation.navigate('Support')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function SafetySection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasNoContacts = useContacts().data?.length === 0;
  // The large prompt would push the tiles off the screen below another section.
  const isOnlySection = ![
    useHasService('auto'),
    useHasService('home'),
    useAvailableSites().length > 0,
  ].includes(true);
  return (
    <>
      {hasNoContacts && isOnlySection && (
        <Card isPadded>
          <FirstContactPrompt />
        </Card>
      )}
      <Section title={t('home.safety')}>
        {hasNoContacts && !isOnlySection && (
          <Card tone="accent">
            <ListRow
              icon="account-plus"
              title={t('contacts.emptyTitle')}
              subtitle={t('contacts.emptyMessage')}
              onPress={() => navigation.navigate('Contacts')}
            />
          </Card>
        )}
        <Row>
          <Tile
            icon="map-marker-radius"
            title={t('home.tracking')}
            caption={t('home.trackingCaption')}
            onPress={() => navigation.navigate('Tracking')}
          />
          <Tile
            icon="walk"
            title={t('escort.title')}
            caption={t('home.escortCaption')}
            onPress={() => navigation.navigate('Escort')}
          />
          <Tile
            icon="account-heart"
            title={t('contacts.title')}
            caption={t('home.contactsCaption')}
            onPress={() => navigation.navigate('Contacts')}
          />
        </Row>
      </Section>
    </>
  );
}
