import type { EditableProfile } from '../../contracts/accounts';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '../../contracts/callables';
import {
  provisionAccount,
  type ProvisionAccountBody,
} from '../../functions/src/accounts/provisionAccount';
import { executeCallable } from '../../functions/src/callables';
import type { Dependencies } from '../../functions/src/dependencies';
import { HOST } from '../settings';

/** Returns a function that runs callables in this process, as `userId`. */
export function createCaller(
  dependencies: Dependencies,
  userId?: string,
  ipAddress = HOST,
) {
  return <Name extends CallableName>(name: Name, input: CallableInput<Name>) =>
    // The result crosses the same untyped boundary as an HTTP response does.
    executeCallable(
      dependencies,
      name,
      { userId, ipAddress },
      input,
    ) as Promise<CallableResult<Name>>;
}

export interface SeededAccount {
  id: string;
  email: string;
  siteIds: string[];
  call: ReturnType<typeof createCaller>;
}

interface AccountOptions
  extends
    Partial<Omit<ProvisionAccountBody, 'email'>>,
    Partial<EditableProfile> {
  id: string;
}

/** Creates `<id>@example.com` with a completed profile, through the server's own handlers. */
export async function createAccount(
  dependencies: Dependencies,
  options: AccountOptions,
): Promise<SeededAccount> {
  const {
    id,
    displayName = id,
    phone = null,
    country = 'AR',
    language = 'es',
    plan = 'basic',
    subscriptions = [],
    sites,
  } = options;
  const email = `${id}@example.com`;
  await dependencies.auth.createUser({ uid: id, email, emailVerified: true });
  const { siteIds } = await provisionAccount(dependencies, {
    email,
    plan,
    unlimitedTracking: plan === 'premium',
    subscriptions,
    sites,
  });
  await dependencies.database.users
    .doc(id)
    .update({ displayName, phone, country, language });
  return { id, email, siteIds, call: createCaller(dependencies, id) };
}

/** Makes `contact` an authorized contact of `owner`, and returns the contact ID. */
export async function addContact(
  owner: SeededAccount,
  contact: SeededAccount,
  canSeeLocation = true,
): Promise<string> {
  const { inviteId } = await owner.call('inviteContact', {
    invitee: contact.email,
    canSeeLocation,
  });
  await contact.call('acceptInvite', { inviteId });
  return inviteId;
}
