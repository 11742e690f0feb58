import { useTranslation } from 'react-i18next';
import { isServiceOffered } from '../../../../contracts/accounts';
import { useCountry } from '../../../shared/hooks/useAccount';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useCallable } from '../../../shared/hooks/useCallable';
import { showToast } from '../../../store/toastStore';
import { useContacts } from '../api/contacts';

/** Contacts are one-directional, so accepting one leads to an offer to invite back. */
export function useAcceptInvite(onAccepted?: () => void) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const country = useCountry();
  const contacts = useContacts().data ?? [];
  return useCallable('acceptInvite', {
    onSuccess({ kind, ownerId, ownerName, ownerEmail }) {
      onAccepted?.();
      const isMutual = contacts.some(
        ({ contactUserId, invitee }) =>
          contactUserId === ownerId || invitee === ownerEmail,
      );
      if (kind === 'contact' && !isMutual) {
        navigation.navigate('InviteContact', {
          inviteBack: { name: ownerName, email: ownerEmail },
        });
      } else {
        const isHidden = kind === 'guest' && !isServiceOffered('home', country);
        showToast(
          t(isHidden ? 'invites.alarmOnlyInArgentina' : 'invites.accepted'),
        );
      }
    },
  });
}
