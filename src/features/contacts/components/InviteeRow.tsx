import { useTranslation } from 'react-i18next';
import { isEmailInvitee, isInviteExpired } from '../../../../contracts/invites';
import { Avatar } from '../../../shared/components/Avatar';
import { Chip } from '../../../shared/components/Chip';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ListRow } from '../../../shared/components/ListRow';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Contact, SiteGuest } from '../../../shared/types/documents';
import { getInviteeName } from '../api/contacts';

const STATUS_STYLES = {
  pending: { tone: 'warning' },
  expired: { tone: 'secondary' },
  authorized: { tone: 'success', icon: 'check' },
  accepted: { tone: 'success', icon: 'check' },
  removed: { tone: 'secondary' },
  revoked: { tone: 'secondary' },
} as const;

/** A contact or an alarm guest, with the state of the invite. */
export function InviteeRow({
  invite,
  onPress,
}: {
  invite: Contact | SiteGuest;
  onPress?(): void;
}) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = Date.now();
  const status = isInviteExpired(invite, now) ? 'expired' : invite.status;
  return (
    <ListRow
      leading={
        invite.inviteeName ? (
          <Avatar name={invite.inviteeName} />
        ) : (
          <IconBadge
            tone="secondary"
            icon={
              isEmailInvitee(invite.invitee) ? 'email-outline' : 'cellphone'
            }
          />
        )
      }
      title={getInviteeName(invite)}
      subtitle={
        invite.status === 'pending' &&
        t('invites.sent', { age: formatAge(invite.createdAt, now) })
      }
      trailing={
        <Chip
          label={t(`invites.status.${status}`)}
          {...STATUS_STYLES[status]}
        />
      }
      hasChevron={status === 'authorized' || status === 'accepted'}
      onPress={onPress}
    />
  );
}
