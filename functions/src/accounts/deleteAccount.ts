import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies } from '../dependencies';
import {
  addOperatorRequest,
  attemptOperatorRequest,
} from '../operator/operatorRequests';
import type { Handler } from '../shared/handlers';
import { deriveId } from '../shared/hashing';
import { processDocuments } from '../shared/paging';
import type { DeletedAccount } from '../shared/records';
import { eraseAccountData } from './eraseAccountData';

const RESUME_DELAY_MINUTES = 2;

async function completeDeletion(
  dependencies: Dependencies,
  account: DeletedAccount,
): Promise<void> {
  const { database } = dependencies;
  const { userId, email } = account;
  await eraseAccountData(dependencies, account);

  const requestId = deriveId('data_deletion', userId);
  const batch = database.firestore.batch();
  batch.delete(database.accountDeletions.doc(userId));
  addOperatorRequest(batch, dependencies, requestId, {
    kind: 'data_deletion',
    account: { userId, email },
  });
  await batch.commit();
  await attemptOperatorRequest(dependencies, requestId);
}

/** Deleting the profile revokes all access; the record stored with it survives a crash. */
export const deleteAccount: Handler<'deleteAccount'> = async (
  dependencies,
  caller,
) => {
  const { database, clock } = dependencies;
  const account = {
    userId: caller.id,
    email: caller.email,
    phone: caller.phone,
  };
  await database.firestore
    .batch()
    .delete(database.users.doc(caller.id))
    .set(database.accountDeletions.doc(caller.id), {
      ...account,
      resumeAt: addMinutes(clock.now(), RESUME_DELAY_MINUTES),
    })
    .commit();
  await completeDeletion(dependencies, account);
};

export function resumeAccountDeletions(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  return processDocuments(
    dependencies.database.accountDeletions.where('resumeAt', '<=', now),
    snapshot => completeDeletion(dependencies, snapshot.data()),
  );
}
