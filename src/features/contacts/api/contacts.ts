import { formatPhoneNumber } from '../../../../contracts/phone';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import { selectAll, useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type { Contact, SiteGuest } from '../../../shared/types/documents';
import { sortByCreation } from '../../../shared/utils/arrays';
import { getFirstName } from '../../../shared/utils/formatters';

function createContactsQuery(userId: string) {
  return defineLiveQuery<Contact>({
    collection: 'contacts',
    filters: [
      ['ownerId', '==', userId],
      ['status', 'in', ['pending', 'authorized']],
    ],
  });
}

export function getInviteeName({
  inviteeName,
  invitee,
}: Contact | SiteGuest): string {
  return inviteeName ?? formatPhoneNumber(invitee);
}

/** The user's pending and authorized contacts. */
export function useContacts() {
  return useLiveQuery(createContactsQuery(useUserId()), sortByCreation);
}

export function useAuthorizedContacts() {
  return useLiveQuery(createContactsQuery(useUserId()), contacts =>
    sortByCreation(contacts).filter(({ status }) => status === 'authorized'),
  );
}

/** The first names of the authorized contacts, by whether they can see the user's location. */
export function useContactNames() {
  const contacts = useAuthorizedContacts().data ?? [];
  const getNames = (canSeeLocation: boolean) =>
    contacts
      .filter(contact => contact.canSeeLocation === canSeeLocation)
      .map(contact => getFirstName(getInviteeName(contact)));
  return { viewerNames: getNames(true), nonViewerNames: getNames(false) };
}

/** The links in which the user is someone else's contact. */
export function useReverseContacts(): Contact[] {
  const query = defineLiveQuery<Contact>({
    collection: 'contacts',
    filters: [
      ['contactUserId', '==', useUserId()],
      ['status', '==', 'authorized'],
    ],
  });
  return useLiveQuery(query, sortByCreation).data ?? [];
}

/** The contact and guest invites addressed to `email`. */
export function useReceivedInvites(email: string): (Contact | SiteGuest)[] {
  const createQuery = (collection: string) =>
    defineLiveQuery<Contact | SiteGuest>({
      collection,
      filters: [
        ['invitee', '==', email],
        ['status', '==', 'pending'],
      ],
    });
  const contactInvites =
    useLiveQuery(createQuery('contacts'), selectAll).data ?? [];
  const guestInvites =
    useLiveQuery(createQuery('siteGuests'), selectAll).data ?? [];
  return sortByCreation([...contactInvites, ...guestInvites]);
}
