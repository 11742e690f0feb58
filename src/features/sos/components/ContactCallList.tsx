import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { RowGroup } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { useDialer } from '../../../shared/hooks/useDialer';
import {
  getInviteeName,
  useAuthorizedContacts,
} from '../../contacts/api/contacts';

export function ContactCallList() {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const contacts = (useAuthorizedContacts().data ?? []).flatMap(contact =>
    contact.contactPhone
      ? {
          id: contact.id,
          name: getInviteeName(contact),
          phoneNumber: contact.contactPhone,
        }
      : [],
  );
  return (
    contacts.length > 0 && (
      <RowGroup>
        {contacts.map(({ id, name, phoneNumber }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            trailing={
              <IconButton
                variant="call"
                icon="phone"
                label={t('common.callName', { name })}
                onPress={() => dialNumber(phoneNumber)}
              />
            }
          />
        ))}
      </RowGroup>
    )
  );
}
