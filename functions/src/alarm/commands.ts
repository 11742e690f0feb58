import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Transaction } from 'firebase-admin/firestore';
import {
  COMMAND_TIMEOUT_MS,
  type AlarmAction,
  type AlarmActor,
  type CommandFailureCause,
} from '../../../contracts/alarm';
import { DAY_MS } from '../../../contracts/time';
import type { Dependencies, PanelCommand } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import { createError, logFailure } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { processDocuments } from '../shared/paging';
import { verifyPin } from './pins';
import { requireSiteMember, type AlarmSite } from './siteAccess';

export interface StartedCommand extends PanelCommand {
  siteId: string;
  expiresAt: Date;
}

/** Marks the site as pending. Call `dispatchCommand` after the commit. */
export function beginCommand(
  transaction: Transaction,
  { database, clock }: Dependencies,
  site: AlarmSite,
  action: AlarmAction,
  actor: AlarmActor,
): StartedCommand {
  if (site.pendingCommand || site.state === 'pending') {
    throw createError(
      'command_pending',
      `siteId "${site.id}" already has a pending command`,
    );
  }
  const now = clock.now();
  const expiresAt = addMilliseconds(now, COMMAND_TIMEOUT_MS);
  const reference = database.alarmCommands.doc();
  transaction.set(reference, {
    ...actor,
    siteId: site.id,
    expiresAt: addMilliseconds(now, DAY_MS),
  });
  transaction.update(database.alarmSites.doc(site.id), {
    state: 'pending',
    pendingCommand: {
      id: reference.id,
      action,
      previousState: site.state,
      expiresAt,
    },
    lastFailure: null,
    updatedAt: now,
  });
  return {
    commandId: reference.id,
    panelId: site.panelId,
    action,
    siteId: site.id,
    expiresAt,
  };
}

/** Restores the previous state and notifies the actor, unless the command is no longer pending. */
function failCommand(
  dependencies: Dependencies,
  siteId: string,
  commandId: string,
  cause: CommandFailureCause,
): Promise<void> {
  const { database, clock } = dependencies;
  const reference = database.alarmSites.doc(siteId);
  return database.firestore.runTransaction(async transaction => {
    const site = (await transaction.get(reference)).data();
    if (site?.pendingCommand?.id !== commandId) {
      return;
    }
    const actorId = (
      await transaction.get(database.alarmCommands.doc(commandId))
    ).data()?.actorId;
    const { action, previousState } = site.pendingCommand;
    const now = clock.now();
    transaction.update(reference, {
      state: previousState,
      pendingCommand: null,
      lastFailure: { action, cause, ts: now },
      updatedAt: now,
    });
    addNotification(transaction, dependencies, {
      userId:
        actorId && site.memberIds.includes(actorId) ? actorId : site.ownerId,
      refId: siteId,
      eventKey: commandId,
      content: {
        type: 'alarm_command_failed',
        params: { siteName: site.name, action, cause },
      },
    });
  });
}

/** Sends the command to the panel. Returns why it failed, or null if the panel accepted it. */
export async function dispatchCommand(
  dependencies: Dependencies,
  { siteId, expiresAt, ...command }: StartedCommand,
): Promise<CommandFailureCause | null> {
  let cause: CommandFailureCause | null;
  try {
    cause = (await dependencies.alarmPanel.sendCommand(command)).accepted
      ? null
      : 'refused';
  } catch (error) {
    logFailure(`alarm command ${command.commandId}`, error);
    cause = 'unreachable';
  }
  await (cause
    ? failCommand(dependencies, siteId, command.commandId, cause)
    : dependencies.taskScheduler.scheduleJob('expireAlarmCommands', expiresAt));
  return cause;
}

export const sendAlarmCommand: Handler<'sendAlarmCommand'> = async (
  dependencies,
  caller,
  { siteId, action, pin },
) => {
  const { database } = dependencies;
  const reference = database.alarmSites.doc(siteId);
  requireSiteMember(await reference.get(), caller);
  await verifyPin(dependencies, caller, siteId, pin);

  const command = await database.firestore.runTransaction(async transaction => {
    const site = requireSiteMember(await transaction.get(reference), caller);
    return beginCommand(transaction, dependencies, site, action, {
      source: 'app',
      actorId: caller.id,
      actorName: caller.displayName,
    });
  });
  const failureCause = await dispatchCommand(dependencies, command);
  if (failureCause) {
    throw createError(
      failureCause === 'refused' ? 'command_refused' : 'service_unavailable',
      `action "${action}" on siteId "${siteId}" failed with cause "${failureCause}"`,
    );
  }
  return { commandId: command.commandId };
};

export function expireAlarmCommands(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  return processDocuments(
    dependencies.database.alarmSites.where(
      'pendingCommand.expiresAt',
      '<=',
      now,
    ),
    snapshot =>
      failCommand(
        dependencies,
        snapshot.id,
        snapshot.get('pendingCommand.id'),
        'timeout',
      ),
  );
}
