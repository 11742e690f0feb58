import { addMinutes } from 'date-fns/addMinutes';
import type { Transaction } from 'firebase-admin/firestore';
import type { ShareSessionDocument } from '../../../contracts/sharing';
import { MINUTE_MS } from '../../../contracts/time';
import { readAuthorizedContacts } from '../contacts/queries';
import type { Dependencies } from '../dependencies';
import { createError } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';
import { expireSession } from './expireShareSessions';
import {
  computeAudience,
  notifyRecipients,
  queryOpenSessions,
} from './sessions';

type SessionSettings = Pick<
  ShareSessionDocument,
  'kind' | 'endsAt' | 'shareLocation' | 'audience'
>;

/** Throws if the caller has a running session of `kind`; expires one that is past its end. */
async function requireNoActiveSession(
  transaction: Transaction,
  dependencies: Dependencies,
  caller: Caller,
  kind: SessionSettings['kind'],
): Promise<void> {
  const now = dependencies.clock.now();
  const sessions = await transaction.get(
    queryOpenSessions(dependencies.database, caller.id),
  );
  const active = sessions.docs
    .map(snapshot => ({ ...snapshot.data(), id: snapshot.id }))
    .find(session => session.kind === kind && session.status === 'active');
  if (!active) {
    return;
  }
  if (!active.endsAt || active.endsAt > now) {
    throw createError(
      'session_already_active',
      `sessionId "${active.id}" of kind "${kind}" is still active`,
    );
  }
  await expireSession(transaction, dependencies, active, now);
}

async function startSession(
  dependencies: Dependencies,
  caller: Caller,
  sessionId: string,
  settings: SessionSettings,
): Promise<void> {
  const { database, clock, taskScheduler } = dependencies;
  const reference = database.shareSessions.doc(sessionId);
  await database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.userId === caller.id && stored.kind === settings.kind) {
      return;
    }
    if (stored) {
      throw createError(
        'permission_denied',
        `sessionId "${sessionId}" belongs to another session`,
      );
    }
    const contacts = await readAuthorizedContacts(
      transaction,
      database,
      caller.id,
    );
    const unauthorizedId = settings.audience.find(
      id => !contacts.some(({ contactId }) => contactId === id),
    );
    if (unauthorizedId) {
      throw createError(
        'contact_not_authorized',
        `contactIds has "${unauthorizedId}", which is not an authorized contact`,
      );
    }
    await requireNoActiveSession(
      transaction,
      dependencies,
      caller,
      settings.kind,
    );

    const session: ShareSessionDocument = {
      ...settings,
      ...computeAudience({ ...settings, status: 'active' }, contacts),
      userId: caller.id,
      userName: caller.displayName,
      userPhone: caller.phone,
      startAt: clock.now(),
      status: 'active',
      closedAt: null,
    };
    transaction.set(reference, session);
    if (session.kind === 'escort' && session.endsAt) {
      const durationMinutes = Math.round(
        (session.endsAt.getTime() - session.startAt.getTime()) / MINUTE_MS,
      );
      notifyRecipients(
        transaction,
        dependencies,
        { ...session, id: sessionId },
        {
          type: 'escort_started',
          params: { senderName: caller.displayName, durationMinutes },
        },
      );
    }
  });
  if (settings.endsAt) {
    await taskScheduler.scheduleJob('expireShareSessions', settings.endsAt);
  }
}

export const startTracking: Handler<'startTracking'> = async (
  dependencies,
  caller,
  { sessionId, durationMinutes },
) => {
  if (durationMinutes === null && !caller.unlimitedTracking) {
    throw createError(
      'unlimited_tracking_required',
      'durationMinutes null requires unlimitedTracking',
    );
  }
  await startSession(dependencies, caller, sessionId, {
    kind: 'tracking',
    endsAt:
      durationMinutes === null
        ? null
        : addMinutes(dependencies.clock.now(), durationMinutes),
    shareLocation: true,
    audience: [],
  });
};

export const startEscort: Handler<'startEscort'> = (
  dependencies,
  caller,
  { sessionId, durationMinutes, shareLocation, contactIds },
) =>
  startSession(dependencies, caller, sessionId, {
    kind: 'escort',
    endsAt: addMinutes(dependencies.clock.now(), durationMinutes),
    shareLocation,
    audience: contactIds,
  });
