import { awaitService } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { deriveId } from '../shared/hashing';

const MAX_TOKEN_COUNT = 10;

/** A token belongs to one installation, so registering it takes it from any earlier user. */
export const registerPushToken: Handler<'registerPushToken'> = async (
  { database, clock, pushGateway },
  caller,
  { token },
) => {
  const tokenId = deriveId(token);
  const stored = await database.pushTokens
    .where('userId', '==', caller.id)
    .orderBy('registeredAt', 'desc')
    .get();
  const excessTokens = stored.docs
    .filter(({ id }) => id !== tokenId)
    .slice(MAX_TOKEN_COUNT - 1);

  const batch = database.firestore.batch();
  excessTokens.forEach(({ ref }) => batch.delete(ref));
  batch.set(database.pushTokens.doc(tokenId), {
    userId: caller.id,
    token,
    registeredAt: clock.now(),
  });
  await batch.commit();
  await awaitService('PushGateway', pushGateway.register(token));
};

export const unregisterPushToken: Handler<'unregisterPushToken'> = async (
  { database },
  caller,
  { token },
) => {
  const reference = database.pushTokens.doc(deriveId(token));
  await database.firestore.runTransaction(async transaction => {
    if ((await transaction.get(reference)).data()?.userId === caller.id) {
      transaction.delete(reference);
    }
  });
};
