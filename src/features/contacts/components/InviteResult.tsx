import { useTranslation } from 'react-i18next';
import { isEmailInvitee } from '../../../../contracts/invites';
import { formatPhoneNumber } from '../../../../contracts/phone';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useServices } from '../../../shared/hooks/useEnvironment';

/** Confirms an e-mail invite, or shows the code that a phone invitee needs. */
export function InviteResult({
  invitee,
  code,
}: {
  invitee: string;
  code: string;
}) {
  const { t } = useTranslation();
  const { system, crashReporter } = useServices();
  const navigation = useAppNavigation();
  if (isEmailInvitee(invitee)) {
    return (
      <Screen
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('invites.emailedTitle')}
          message={t('invites.emailedMessage', { invitee })}
        />
      </Screen>
    );
  }
  const groupedCode = `${code.slice(0, 5)}-${code.slice(5)}`;
  const shareCode = () =>
    system
      .shareText(t('invites.shareText', { code: groupedCode }))
      .catch(crashReporter.reportError);
  return (
    <Screen
      footer={
        <>
          <Button
            icon="share-variant"
            label={t('invites.shareCode')}
            onPress={shareCode}
          />
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon="message-text-outline"
        title={t('invites.codeTitle')}
        message={t('invites.codeMessage', {
          invitee: formatPhoneNumber(invitee),
        })}
      >
        <Card isPadded tone="accent">
          <AppText selectable variant="title" align="center">
            {groupedCode}
          </AppText>
        </Card>
      </EmptyState>
    </Screen>
  );
}
