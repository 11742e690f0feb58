import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/hooks/useEnvironment';
import type { AlarmSite } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { InviteForm } from '../../contacts/components/InviteForm';
import { InviteResult } from '../../contacts/components/InviteResult';
import { PinSheet } from '../components/PinSheet';
import { SiteGate } from '../components/SiteGate';

function InviteGuest({ site }: { site: AlarmSite }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [inviteeAwaitingPin, setInviteeAwaitingPin] = useState<string | null>(
    null,
  );
  const [result, setResult] = useState<{
    invitee: string;
    code: string;
  } | null>(null);
  const closePinSheet = () => setInviteeAwaitingPin(null);

  async function sendInvite(invitee: string, pin: string): Promise<void> {
    const { code } = await backend.callFunction('inviteGuest', {
      siteId: site.id,
      invitee,
      pin,
    });
    setResult({ invitee, code });
  }

  if (result) {
    return <InviteResult {...result} />;
  }
  return (
    <InviteForm
      title={t('guests.invite')}
      introduction={t('guests.introduction')}
      onSubmit={setInviteeAwaitingPin}
    >
      {inviteeAwaitingPin !== null && (
        <PinSheet
          site={site}
          purpose={t('pin.purposes.invite', { siteName: site.name })}
          actionLabel={t('invites.send')}
          runAction={pin => sendInvite(inviteeAwaitingPin, pin)}
          onSuccess={closePinSheet}
          onClose={closePinSheet}
        />
      )}
    </InviteForm>
  );
}

export function InviteGuestScreen({ route }: ScreenProps<'InviteGuest'>) {
  return (
    <SiteGate siteId={route.params.siteId}>
      {site => <InviteGuest site={site} />}
    </SiteGate>
  );
}
