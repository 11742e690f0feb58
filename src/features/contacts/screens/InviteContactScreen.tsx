import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useCallable } from '../../../shared/hooks/useCallable';
import type { ScreenProps } from '../../../shared/types/navigation';
import { InviteForm } from '../components/InviteForm';
import { InviteResult } from '../components/InviteResult';

export function InviteContactScreen({
  route,
  navigation,
}: ScreenProps<'InviteContact'>) {
  const inviteBack = route.params?.inviteBack;
  const { t } = useTranslation();
  const [canSeeLocation, setCanSeeLocation] = useState(true);
  const inviteContact = useCallable('inviteContact');
  if (inviteContact.isSuccess) {
    return (
      <InviteResult
        invitee={inviteContact.variables.invitee}
        code={inviteContact.data.code}
      />
    );
  }
  return (
    <InviteForm
      title={t(inviteBack ? 'contacts.inviteBackTitle' : 'contacts.invite')}
      introduction={
        inviteBack
          ? t('contacts.inviteBackIntroduction', { name: inviteBack.name })
          : t('contacts.inviteIntroduction')
      }
      defaultInvitee={inviteBack?.email}
      request={inviteContact}
      onSubmit={invitee => inviteContact.mutate({ invitee, canSeeLocation })}
    >
      <Card>
        <SwitchRow
          icon="map-marker-account"
          title={t('contacts.canSeeLocation')}
          subtitle={t('contacts.canSeeLocationHint')}
          isOn={canSeeLocation}
          onChange={setCanSeeLocation}
        />
      </Card>
      {inviteBack && (
        <Button
          variant="link"
          label={t('common.notNow')}
          onPress={navigation.goBack}
        />
      )}
    </InviteForm>
  );
}
