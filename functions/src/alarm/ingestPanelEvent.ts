import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  ALARM_EVENT_RETENTION_DAYS,
  type AlarmActor,
} from '../../../contracts/alarm';
import { idSchema, timeSchema } from '../../../contracts/fields';
import { DAY_MS, MAX_CLOCK_SKEW_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import {
  addOperatorRequest,
  attemptOperatorRequest,
  describeSubscriber,
} from '../operator/operatorRequests';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import { deriveId } from '../shared/hashing';
import { parseInput } from '../shared/parseInput';
import { applyPanelEvent, type PanelEvent } from './panelState';
import { panelIdSchema, querySiteByPanel } from './provisionSites';
import type { AlarmSite } from './siteAccess';

const HISTORY_ACTIONS = {
  armed: 'arm',
  disarmed: 'disarm',
  alarm: 'alarm',
} as const;

const bodySchema = z.object({
  eventId: z.string().trim().min(1).max(128),
  panelId: panelIdSchema,
  ts: timeSchema,
  type: z.enum(['armed', 'disarmed', 'alarm', 'fault']),
  commandId: idSchema.nullish(),
});

async function readActor(
  transaction: Transaction,
  database: Database,
  siteId: string,
  commandId: PanelEvent['commandId'],
): Promise<AlarmActor> {
  if (!commandId) {
    return { source: 'keypad', actorId: null, actorName: null };
  }
  const command = (
    await transaction.get(database.alarmCommands.doc(commandId))
  ).data();
  return command?.siteId === siteId
    ? {
        source: command.source,
        actorId: command.actorId,
        actorName: command.actorName,
      }
    : { source: 'app', actorId: null, actorName: null };
}

async function recordEvent(
  transaction: Transaction,
  dependencies: Dependencies,
  site: AlarmSite,
  eventKey: string,
  event: PanelEvent,
): Promise<void> {
  const { database, clock } = dependencies;
  const { type, ts } = event;
  const actor = await readActor(
    transaction,
    database,
    site.id,
    event.commandId,
  );
  const owner =
    type === 'alarm'
      ? (await transaction.get(database.users.doc(site.ownerId))).data()
      : undefined;

  // The state follows the panel during a suspension too, so that it is true when service resumes.
  transaction.update(database.alarmSites.doc(site.id), {
    ...applyPanelEvent(site, event),
    updatedAt: clock.now(),
  });
  if (!site.subscriptionActive) {
    return;
  }
  if (type !== 'fault') {
    transaction.set(database.getAlarmEvents(site.id).doc(eventKey), {
      ...actor,
      siteId: site.id,
      action: HISTORY_ACTIONS[type],
      ts,
    });
  }
  if (type === 'alarm' || type === 'fault') {
    const content = {
      type: type === 'alarm' ? 'alarm' : 'alarm_fault',
      params: { siteName: site.name },
    } as const;
    site.memberIds.forEach(userId =>
      addNotification(transaction, dependencies, {
        userId,
        refId: site.id,
        eventKey,
        ts,
        content,
      }),
    );
  }
  if (owner) {
    addOperatorRequest(transaction, dependencies, eventKey, {
      kind: 'emergency',
      emergency: {
        kind: 'alarm',
        ts: ts.toISOString(),
        subscriber: describeSubscriber(site.ownerId, owner),
        site: { panelId: site.panelId, name: site.name },
      },
    });
  }
}

export async function ingestPanelEvent(
  dependencies: Dependencies,
  body: unknown,
): Promise<void> {
  const { database, clock } = dependencies;
  const { eventId, panelId, ts, type, commandId } = parseInput(
    bodySchema,
    body,
  );
  const now = clock.now();
  // A future date would make every later event look older, and refusing it could lose an alarm.
  const event = {
    type,
    commandId,
    ts: ts > addMilliseconds(now, MAX_CLOCK_SKEW_MS) ? now : ts,
  };
  // A command is confirmed once, even if the confirmation is resent under another eventId.
  const isConfirmation = commandId && (type === 'armed' || type === 'disarmed');
  const eventKey = isConfirmation
    ? deriveId(panelId, commandId, type)
    : deriveId(panelId, eventId);

  const [match] = (await querySiteByPanel(database, panelId).get()).docs;
  if (!match) {
    throw createError('not_found', `panelId "${panelId}" is not provisioned`);
  }
  const receiptReference = database
    .getPanelEventReceipts(match.id)
    .doc(eventKey);
  await database.firestore.runTransaction(async transaction => {
    const site = (await transaction.get(match.ref)).data();
    const isRepeated = (await transaction.get(receiptReference)).exists;
    if (site && !isRepeated) {
      await recordEvent(
        transaction,
        dependencies,
        { ...site, id: match.id },
        eventKey,
        event,
      );
      transaction.set(receiptReference, {
        expiresAt: addMilliseconds(now, ALARM_EVENT_RETENTION_DAYS * DAY_MS),
      });
    }
  });
  if (type === 'alarm') {
    await attemptOperatorRequest(dependencies, eventKey);
  }
}
