import { useTranslation } from 'react-i18next';
import { countrySchema } from '../../../../contracts/countries';
import {
  CallEmergencyButton,
  CallIconButton,
} from '../../../shared/components/CallButtons';
import { Card, RowGroup } from '../../../shared/components/Card';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { useCountry } from '../../../shared/hooks/useAccount';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { showToast } from '../../../store/toastStore';

export function SupportScreen() {
  const { t } = useTranslation();
  const { config, system } = useServices();
  const ownCountry = useCountry();
  const countries = [...new Set([ownCountry, ...countrySchema.options])];
  const composeEmail = () =>
    system
      .composeEmail(config.supportEmail)
      .catch(() => showToast(t('support.emailFailed'), 'danger'));
  return (
    <Screen
      title={t('support.title')}
      footer={<CallEmergencyButton variant="danger" />}
    >
      <Section title={t('support.operations')}>
        <RowGroup>
          {countries.map(country => (
            <ListRow
              key={country}
              icon="headset"
              tone={country === ownCountry ? 'accent' : 'secondary'}
              title={t(`countries.${country}`)}
              subtitle={config.operationsPhones[country]}
              trailing={
                <CallIconButton
                  name={t(`countries.${country}`)}
                  phoneNumber={config.operationsPhones[country]}
                />
              }
            />
          ))}
        </RowGroup>
        <FieldMessage hint={t('support.operationsHint')} />
      </Section>
      <Section title={t('support.questions')}>
        <Card>
          <ListRow
            icon="email-outline"
            title={t('support.writeToUs')}
            subtitle={config.supportEmail}
            onPress={composeEmail}
          />
        </Card>
      </Section>
    </Screen>
  );
}
