import { DAY_MS } from '../../../contracts/time';
import { addContact } from '../../../dev/seed/accounts';
import { updateProfileCopies } from '../../../functions/src/accounts/profileCopies';
import {
  advanceClock,
  createUser,
  database,
  expectRefusal,
  readDocuments,
  readNotifications,
  sentEmails,
  server,
} from '../../support/testServer';

const PHONE = '11 2345-6789';

let owner;
let invitee;

beforeEach(async () => {
  owner = await createUser('owner', { phone: '+5491155550000' });
  invitee = await createUser('invitee', { displayName: 'Sofía' });
});

function inviteContact(address) {
  return owner.call('inviteContact', {
    invitee: address,
    canSeeLocation: true,
  });
}

describe('an e-mail invite', () => {
  test('is e-mailed to the normalized address', async () => {
    await inviteContact(' Invitee@Example.com');
    expect(sentEmails).toMatchObject([{ to: invitee.email }]);
  });

  test("escapes the inviter's name", async () => {
    await database.users
      .doc(owner.id)
      .update({ displayName: '<a href="x">Ana</a>' });
    await inviteContact(invitee.email);
    expect(sentEmails[0].html).not.toContain('<a ');
  });

  test('can be accepted by a user who registers later', async () => {
    const { inviteId } = await inviteContact('later@example.com');
    await (await createUser('later')).call('acceptInvite', { inviteId });
    expect(await readDocuments(database.contacts)).toMatchObject([
      { ownerId: owner.id, contactUserId: 'later', status: 'authorized' },
    ]);
  });

  test('cannot be accepted by another address, even with its code', async () => {
    const { code } = await inviteContact('someone@example.com');
    await expectRefusal(
      invitee.call('acceptInvite', { code }),
      'invite_not_found',
    );
  });

  test('cannot be accepted once declined', async () => {
    const { inviteId } = await inviteContact(invitee.email);
    await invitee.call('declineInvite', { inviteId });
    await expectRefusal(
      invitee.call('acceptInvite', { inviteId }),
      'invite_not_found',
    );
  });

  test('is created when SMTP is down', async () => {
    jest
      .spyOn(server.mailer, 'send')
      .mockRejectedValue(new Error('connection refused'));
    await expect(inviteContact(invitee.email)).resolves.toHaveProperty(
      'inviteId',
    );
  });
});

describe('a phone invite', () => {
  let invite;

  beforeEach(async () => {
    invite = await inviteContact(PHONE);
  });

  test('is accepted with its code in lowercase with a dash, and the owner is told by whom', async () => {
    await invitee.call('acceptInvite', {
      code: `${invite.code.slice(0, 5)}-${invite.code.slice(5)}`.toLowerCase(),
    });
    expect(await readNotifications(owner)).toMatchObject([
      { type: 'invite_accepted', params: { senderName: 'Sofía' } },
    ]);
  });

  test('is not granted by a matching phone number in a profile', async () => {
    await database.users.doc(invitee.id).update({ phone: '+5491123456789' });
    await expectRefusal(
      invitee.call('acceptInvite', { inviteId: invite.inviteId }),
      'invite_not_found',
    );
  });

  test('has a code that works once', async () => {
    await invitee.call('acceptInvite', { code: invite.code });
    await expectRefusal(
      (await createUser('third')).call('acceptInvite', { code: invite.code }),
      'invite_not_found',
    );
  });

  test('expires after 7 days', async () => {
    advanceClock(7 * DAY_MS);
    await expectRefusal(
      invitee.call('acceptInvite', { code: invite.code }),
      'invite_not_found',
    );
  });

  test('can be sent again once expired', async () => {
    advanceClock(7 * DAY_MS);
    const { inviteId } = await inviteContact(PHONE);
    expect(await readDocuments(database.contacts)).toMatchObject([
      { id: inviteId },
    ]);
  });

  test('cannot be accepted by its sender', async () => {
    await expectRefusal(
      owner.call('acceptInvite', { code: invite.code }),
      'invite_self',
    );
  });

  test('cannot make an existing contact a contact twice', async () => {
    await addContact(owner, invitee);
    await expectRefusal(
      invitee.call('acceptInvite', { code: invite.code }),
      'invite_duplicate',
    );
  });

  test('is not checked after ten wrong codes', async () => {
    for (let index = 0; index < 10; index++) {
      await expectRefusal(
        invitee.call('acceptInvite', { code: `000000000${index}` }),
        'invite_not_found',
      );
    }
    await expectRefusal(
      invitee.call('acceptInvite', { code: invite.code }),
      'rate_limited',
    );
  });

  test.each(['011 15 2345-6789', '+54 11 2345 6789', '+54 9 11 2345 6789'])(
    'makes %s a duplicate',
    async phone => {
      await expectRefusal(inviteContact(phone), 'invite_duplicate');
    },
  );
});

test.each([
  ['OWNER@example.com', 'invite_self'],
  ['11 5555-0000', 'invite_self'],
  ['123', 'invitee_invalid'],
  ['ana@', 'invitee_invalid'],
])('inviting %s is refused with %s', async (address, reason) => {
  await expectRefusal(inviteContact(address), reason);
});

test('a user has at most 20 contacts', async () => {
  for (let index = 0; index < 20; index++) {
    await inviteContact(`contact${index}@example.com`);
  }
  await expectRefusal(inviteContact(invitee.email), 'invite_limit_reached');
});

test('a user sends at most 30 invites a day', async () => {
  for (let index = 0; index < 30; index++) {
    await owner.call('removeContact', {
      contactId: (await inviteContact(invitee.email)).inviteId,
    });
  }
  await expectRefusal(inviteContact(invitee.email), 'rate_limited');
});

test('the invited side can remove the link', async () => {
  await invitee.call('removeContact', {
    contactId: await addContact(owner, invitee),
  });
  expect(await readDocuments(database.contacts)).toMatchObject([
    { status: 'removed' },
  ]);
});

test('the invited side cannot grant itself the location', async () => {
  const contactId = await addContact(owner, invitee, false);
  await expectRefusal(
    invitee.call('updateContact', { contactId, canSeeLocation: true }),
    'not_found',
  );
});

test('name and phone changes reach the contact document', async () => {
  await addContact(owner, invitee);
  await database.users
    .doc(invitee.id)
    .update({ displayName: 'Sofi', phone: '+59899123456' });
  await updateProfileCopies(server, invitee.id);
  expect(await readDocuments(database.contacts)).toMatchObject([
    { inviteeName: 'Sofi', contactPhone: '+59899123456' },
  ]);
});
