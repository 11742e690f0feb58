import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import type { Contact } from '../../../shared/types/documents';
import { useContacts, useReverseContacts } from '../api/contacts';
import { ContactCard } from '../components/ContactCard';
import { ContactSheet } from '../components/ContactSheet';
import {
  FirstContactPrompt,
  InviteActions,
} from '../components/FirstContactPrompt';
import { InviteeRow } from '../components/InviteeRow';
import { ReceivedInvites } from '../components/ReceivedInvites';

function OwnContacts({
  contacts,
  onSelect,
}: {
  contacts: Contact[];
  onSelect(contact: Contact): void;
}) {
  const { t } = useTranslation();
  const pendingContacts = contacts.filter(({ status }) => status === 'pending');
  if (contacts.length === 0) {
    return <FirstContactPrompt />;
  }
  return (
    <>
      <AppText color="secondary">{t('contacts.introduction')}</AppText>
      {contacts
        .filter(({ status }) => status === 'authorized')
        .map(contact => (
          <ContactCard
            key={contact.id}
            contact={contact}
            onPress={() => onSelect(contact)}
          />
        ))}
      {pendingContacts.length > 0 && (
        <Section title={t('contacts.invites')}>
          <RowGroup>
            {pendingContacts.map(contact => (
              <InviteeRow
                key={contact.id}
                invite={contact}
                onPress={() => onSelect(contact)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const result = useContacts();
  const reverseContacts = useReverseContacts();
  const [selectedContact, setSelectedContact] = useState<Contact | null>(null);
  return (
    <Screen
      title={t('contacts.title')}
      footer={result.data?.length ? <InviteActions variant="outline" /> : null}
    >
      <ReceivedInvites />
      <QueryContent result={result}>
        {contacts => (
          <OwnContacts contacts={contacts} onSelect={setSelectedContact} />
        )}
      </QueryContent>
      {reverseContacts.length > 0 && (
        <Section title={t('contacts.reverse')}>
          <RowGroup>
            {reverseContacts.map(contact => (
              <ListRow
                key={contact.id}
                leading={<Avatar name={contact.ownerName} />}
                title={contact.ownerName}
                subtitle={contact.ownerEmail}
                onPress={() => setSelectedContact(contact)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedContact && (
        <ContactSheet
          contact={selectedContact}
          onClose={() => setSelectedContact(null)}
        />
      )}
    </Screen>
  );
}
