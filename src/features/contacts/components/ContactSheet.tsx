import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { CallButton } from '../../../shared/components/CallButtons';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useCallable } from '../../../shared/hooks/useCallable';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import type { Contact } from '../../../shared/types/documents';
import { getInviteeName } from '../api/contacts';

/** Says what removing a link means, from either side, and removes it. */
export function ContactSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const isOwn = contact.ownerId === useUserId();
  const removeContact = useCallable('removeContact', { onSuccess: onClose });
  const ownKind = contact.status === 'pending' ? 'invite' : 'contact';
  const kind = isOwn ? ownKind : 'reverse';
  const name = isOwn ? getInviteeName(contact) : contact.ownerName;
  return (
    <ModalSheet
      title={name}
      message={t(`contacts.removal.${kind}.message`)}
      onClose={onClose}
      footer={
        <>
          {isOwn && contact.contactPhone ? (
            <CallButton
              variant="outline"
              label={t('common.callName', { name })}
              phoneNumber={contact.contactPhone}
            />
          ) : null}
          <SubmitButton
            variant="danger"
            label={t(`contacts.removal.${kind}.action`)}
            request={removeContact}
            onPress={() => removeContact.mutate({ contactId: contact.id })}
          />
          <Button
            variant="secondary"
            label={t('common.goBack')}
            onPress={onClose}
          />
        </>
      }
    />
  );
}
