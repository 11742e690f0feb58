import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useCallable } from '../../../shared/hooks/useCallable';
import type { SiteGuest } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { getInviteeName } from '../../contacts/api/contacts';
import { InviteeRow } from '../../contacts/components/InviteeRow';
import { useGuests } from '../api/sites';
import { SiteGate } from '../components/SiteGate';

const STATUS_ORDER = ['accepted', 'pending', 'revoked'];

function GuestRow({ guest }: { guest: SiteGuest }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeGuest = useCallable('revokeGuest', {
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <InviteeRow
        invite={guest}
        onPress={
          guest.status === 'revoked' ? undefined : () => setIsConfirming(true)
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('guests.revokeTitle', { name: getInviteeName(guest) })}
          message={t('guests.revokeMessage')}
          confirmLabel={t('guests.revoke')}
          request={revokeGuest}
          onConfirm={() => revokeGuest.mutate({ guestId: guest.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function GuestList({ guests }: { guests: SiteGuest[] }) {
  const { t } = useTranslation();
  if (guests.length === 0) {
    return (
      <EmptyState
        icon="account-key"
        title={t('guests.emptyTitle')}
        message={t('guests.introduction')}
      />
    );
  }
  const orderedGuests = STATUS_ORDER.flatMap(status =>
    guests.filter(guest => guest.status === status),
  );
  return (
    <>
      <AppText color="secondary">{t('guests.introduction')}</AppText>
      <RowGroup>
        {orderedGuests.map(guest => (
          <GuestRow key={guest.id} guest={guest} />
        ))}
      </RowGroup>
    </>
  );
}

export function GuestsScreen({ route, navigation }: ScreenProps<'Guests'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const result = useGuests(siteId);
  return (
    <SiteGate siteId={siteId}>
      {() => (
        <Screen
          title={t('guests.title')}
          footer={
            <SubmitButton
              variant="outline"
              icon="account-plus"
              label={t('guests.invite')}
              onPress={() => navigation.navigate('InviteGuest', { siteId })}
            />
          }
        >
          <QueryContent result={result}>
            {guests => <GuestList guests={guests} />}
          </QueryContent>
        </Screen>
      )}
    </SiteGate>
  );
}
