import { useTranslation } from 'react-i18next';
import {
  isServiceOffered,
  isSubscriptionActive,
  serviceKindSchema,
  type ServiceKind,
} from '../../../../contracts/accounts';
import type { Country } from '../../../../contracts/countries';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import {
  useCountry,
  useProfile,
  useSubscriptions,
} from '../../../shared/hooks/useAccount';
import type { Subscription } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';

const SERVICE_ICONS = { auto: 'car', home: 'shield-home' } as const;
const STATUS_TONES = {
  active: 'success',
  suspended: 'warning',
  none: 'secondary',
  notOffered: 'secondary',
} as const;

function getServiceStatus(
  kind: ServiceKind,
  subscriptions: Subscription[],
  country: Country,
): keyof typeof STATUS_TONES {
  const subscription = subscriptions.find(candidate => candidate.kind === kind);
  if (!isServiceOffered(kind, country)) {
    return 'notOffered';
  }
  if (!subscription) {
    return 'none';
  }
  return isSubscriptionActive(subscription) ? 'active' : 'suspended';
}

export function ServicesScreen({ navigation }: ScreenProps<'Services'>) {
  const { t } = useTranslation();
  const country = useCountry();
  const profile = useProfile().data;
  const result = useSubscriptions();
  return (
    <Screen
      title={t('services.title')}
      footer={
        <Button
          variant="outline"
          icon="headset"
          label={t('services.contactSupport')}
          onPress={() => navigation.navigate('Support')}
        />
      }
    >
      <QueryContent result={result}>
        {subscriptions => (
          <>
            <RowGroup>
              {serviceKindSchema.options.map(kind => {
                const status = getServiceStatus(kind, subscriptions, country);
                return (
                  <ListRow
                    key={kind}
                    icon={SERVICE_ICONS[kind]}
                    title={t(`services.${kind}.title`)}
                    subtitle={t(`services.${kind}.description`)}
                    trailing={
                      <Chip
                        tone={STATUS_TONES[status]}
                        label={t(`services.status.${status}`)}
                      />
                    }
                  />
                );
              })}
              <ListRow
                icon="account-heart"
                title={t('home.safety')}
                subtitle={t(
                  profile?.unlimitedTracking
                    ? 'services.safetyUnlimited'
                    : 'services.safetyLimited',
                )}
                trailing={
                  <Chip tone="success" label={t('services.status.active')} />
                }
              />
            </RowGroup>
            <FieldMessage
              hint={t('services.hint', { email: profile?.email })}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
