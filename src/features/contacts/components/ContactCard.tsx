import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import type { Contact } from '../../../shared/types/documents';
import { getInviteeName } from '../api/contacts';
import { InviteeRow } from './InviteeRow';

export function ContactCard({
  contact,
  onPress,
}: {
  contact: Contact;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateContact = useCallable('updateContact', {
    onError: useErrorText().showErrorToast,
  });
  return (
    <RowGroup>
      <InviteeRow invite={contact} onPress={onPress} />
      <SwitchRow
        title={t('contacts.canSeeLocation')}
        label={`${getInviteeName(contact)}: ${t('contacts.canSeeLocation')}`}
        isOn={contact.canSeeLocation}
        disabled={!isOnline || updateContact.isPending}
        onChange={canSeeLocation =>
          updateContact.mutate({ contactId: contact.id, canSeeLocation })
        }
      />
    </RowGroup>
  );
}
