import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isServiceOffered } from '../../../../contracts/accounts';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { Column, Row } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { useCountry, useProfile } from '../../../shared/hooks/useAccount';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import type { Contact, SiteGuest } from '../../../shared/types/documents';
import { useReceivedInvites } from '../api/contacts';
import { useAcceptInvite } from '../hooks/useAcceptInvite';

function InviteCard({ invite }: { invite: Contact | SiteGuest }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const country = useCountry();
  const acceptInvite = useAcceptInvite();
  const declineInvite = useCallable('declineInvite');
  const error = acceptInvite.error ?? declineInvite.error;
  const isGuestInvite = 'siteName' in invite;
  const purpose = isGuestInvite
    ? t('invites.guestPurpose', { siteName: invite.siteName })
    : t('invites.contactPurpose');

  return (
    <Card tone="accent">
      <ListRow
        leading={<Avatar name={invite.ownerName} />}
        title={t('invites.invitedYou', { name: invite.ownerName })}
        subtitle={`${purpose}\n${invite.ownerEmail}`}
      />
      <Column gap="sm" style={styles.actions}>
        <FieldMessage
          error={error && describeError(error)}
          hint={
            isGuestInvite && !isServiceOffered('home', country)
              ? t('invites.alarmOnlyInArgentina')
              : undefined
          }
        />
        <Row gap="md">
          <Button
            fill
            variant="secondary"
            label={t('invites.decline')}
            disabled={!isOnline}
            isLoading={declineInvite.isPending}
            onPress={() => declineInvite.mutate({ inviteId: invite.id })}
          />
          <Button
            fill
            label={t('invites.accept')}
            disabled={!isOnline}
            isLoading={acceptInvite.isPending}
            onPress={() => acceptInvite.mutate({ inviteId: invite.id })}
          />
        </Row>
      </Column>
    </Card>
  );
}

function InviteCards({ email }: { email: string }) {
  return useReceivedInvites(email).map(invite => (
    <InviteCard key={invite.id} invite={invite} />
  ));
}

export function ReceivedInvites() {
  const profile = useProfile().data;
  return profile && <InviteCards email={profile.email} />;
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
