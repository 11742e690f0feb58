import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Country } from '../../../contracts/countries';
import type { Dependencies } from '../dependencies';
import { hasErrorCode } from '../shared/errors';

async function createOrGetAuthUser(
  auth: Auth,
  email: string,
): Promise<UserRecord> {
  try {
    return await auth.createUser({ email, emailVerified: true });
  } catch (error) {
    if (hasErrorCode(error, 'auth/email-already-exists')) {
      return auth.getUserByEmail(email);
    }
    throw error;
  }
}

async function getTrustedUserId(auth: Auth, email: string): Promise<string> {
  const user = await createOrGetAuthUser(auth, email);
  if (user.emailVerified) {
    return user.uid;
  }
  // Only this server creates verified users. Whoever registered the address directly with
  // Firebase Auth has not proved that it is theirs and must not share the account.
  await auth.deleteUser(user.uid);
  return (await createOrGetAuthUser(auth, email)).uid;
}

/** Returns the user ID for `email`, creating the Auth user and the profile if they are missing. */
export async function findOrCreateAccount(
  { auth, database, clock }: Dependencies,
  email: string,
  country: Country = 'AR',
): Promise<string> {
  const userId = await getTrustedUserId(auth, email);
  const reference = database.users.doc(userId);
  await database.firestore.runTransaction(async transaction => {
    if (!(await transaction.get(reference)).exists) {
      transaction.set(reference, {
        email,
        displayName: '',
        phone: null,
        country,
        language: 'es',
        notificationPreferences: {},
        plan: 'basic',
        unlimitedTracking: false,
        createdAt: clock.now(),
      });
    }
  });
  return userId;
}
