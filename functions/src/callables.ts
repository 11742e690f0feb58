import { CALLABLE_SCHEMAS, type CallableName } from '../../contracts/callables';
import { deleteAccount } from './accounts/deleteAccount';
import { requestCode, verifyCode } from './accounts/signIn';
import { sendAlarmCommand } from './alarm/commands';
import { inviteGuest, revokeGuest } from './alarm/guests';
import { setAlarmPin } from './alarm/pins';
import { deleteAlarmSchedule, saveAlarmSchedule } from './alarm/schedules';
import {
  inviteContact,
  removeContact,
  updateContact,
} from './contacts/contacts';
import type { Dependencies } from './dependencies';
import { acceptInvite, declineInvite } from './invites/answerInvite';
import { acknowledgeAlert } from './notifications/emergencyNotifications';
import {
  registerPushToken,
  unregisterPushToken,
} from './notifications/pushTokens';
import { createError } from './shared/errors';
import type { AnonymousCaller, Caller, Handler } from './shared/handlers';
import { parseInput } from './shared/parseInput';
import { endShareSession } from './sharing/endShareSession';
import { extendEscort } from './sharing/extendEscort';
import { startEscort, startTracking } from './sharing/startSession';
import { cancelSos, sendSos, updateSosPosition } from './sos/sos';
import { linkVehicle, unlinkVehicle } from './vehicles/linking';
import {
  completeMaintenanceItem,
  deleteMaintenanceItem,
  saveMaintenanceItem,
} from './vehicles/maintenanceItems';
import { setParkedMode } from './vehicles/parkedMode';
import { reportTheft } from './vehicles/reportTheft';
import { updateVehicle } from './vehicles/updateVehicle';
import { deleteZone, saveZone } from './vehicles/zones';

interface RequestOrigin extends AnonymousCaller {
  userId: string | undefined;
}

/** An ID token outlives its account by up to an hour, so the profile must exist too. */
async function authenticateCaller(
  { database }: Dependencies,
  userId: string | undefined,
): Promise<Caller> {
  if (!userId) {
    throw createError('unauthenticated', 'the request has no valid ID token');
  }
  const user = (await database.users.doc(userId).get()).data();
  if (!user) {
    throw createError('account_not_found', `userId "${userId}" has no account`);
  }
  // Before the first-run profile is saved, other users see the address as the name.
  return { ...user, id: userId, displayName: user.displayName || user.email };
}

type AuthenticatedName = Exclude<CallableName, 'requestCode' | 'verifyCode'>;

const AUTHENTICATED_HANDLERS: { [Name in AuthenticatedName]: Handler<Name> } = {
  deleteAccount,
  registerPushToken,
  unregisterPushToken,
  linkVehicle,
  updateVehicle,
  unlinkVehicle,
  reportTheft,
  setParkedMode,
  saveZone,
  deleteZone,
  saveMaintenanceItem,
  completeMaintenanceItem,
  deleteMaintenanceItem,
  setAlarmPin,
  sendAlarmCommand,
  saveAlarmSchedule,
  deleteAlarmSchedule,
  inviteGuest,
  revokeGuest,
  inviteContact,
  updateContact,
  removeContact,
  acceptInvite,
  declineInvite,
  startTracking,
  startEscort,
  extendEscort,
  endShareSession,
  sendSos,
  updateSosPosition,
  cancelSos,
  acknowledgeAlert,
};

function runHandler<Name extends AuthenticatedName>(
  dependencies: Dependencies,
  name: Name,
  caller: Caller,
  input: unknown,
): Promise<unknown> {
  return AUTHENTICATED_HANDLERS[name](
    dependencies,
    caller,
    parseInput(CALLABLE_SCHEMAS[name], input ?? {}),
  );
}

/** Authenticates the caller, parses the input and runs the handler of `name`. */
export async function executeCallable(
  dependencies: Dependencies,
  name: CallableName,
  origin: RequestOrigin,
  input: unknown,
): Promise<unknown> {
  switch (name) {
    case 'requestCode':
      return requestCode(
        dependencies,
        origin,
        parseInput(CALLABLE_SCHEMAS[name], input),
      );
    case 'verifyCode':
      return verifyCode(
        dependencies,
        origin,
        parseInput(CALLABLE_SCHEMAS[name], input),
      );
    default:
      return runHandler(
        dependencies,
        name,
        await authenticateCaller(dependencies, origin.userId),
        input,
      );
  }
}
