import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useAuthorizedContacts } from '../../contacts/api/contacts';
import { ActiveEscort } from '../components/ActiveEscort';
import { EscortSetup } from '../components/EscortSetup';
import { ExpiredEscort } from '../components/ExpiredEscort';
import { useOwnEscort } from '../hooks/useOwnSessions';

export function EscortScreen({ navigation }: ScreenProps<'Escort'>) {
  const { t } = useTranslation();
  const { session, isExpired } = useOwnEscort();
  const contacts = useAuthorizedContacts();
  if (session?.endsAt) {
    return isExpired ? (
      <ExpiredEscort sessionId={session.id} />
    ) : (
      <ActiveEscort session={session} endsAt={session.endsAt} />
    );
  }
  if (contacts.data?.length) {
    return <EscortSetup contacts={contacts.data} />;
  }
  return (
    <Screen title={t('escort.title')}>
      {contacts.data ? (
        <EmptyState
          icon="walk"
          title={t('escort.noContactsTitle')}
          message={t('escort.noContactsMessage')}
        >
          <Button
            label={t('contacts.open')}
            onPress={() => navigation.navigate('Contacts')}
          />
        </EmptyState>
      ) : (
        <QueryPlaceholder result={contacts} />
      )}
    </Screen>
  );
}
