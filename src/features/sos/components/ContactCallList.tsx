import { Avatar } from '../../../shared/components/Avatar';
import { CallIconButton } from '../../../shared/components/CallButtons';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import {
  getInviteeName,
  useAuthorizedContacts,
} from '../../contacts/api/contacts';

export function ContactCallList() {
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
            trailing={<CallIconButton name={name} phoneNumber={phoneNumber} />}
          />
        ))}
      </RowGroup>
    )
  );
}
