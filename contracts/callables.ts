import { z } from 'zod';
import { requestCodeSchema, verifyCodeSchema } from './accounts';
import {
  deleteAlarmScheduleSchema,
  inviteGuestSchema,
  revokeGuestSchema,
  saveAlarmScheduleSchema,
  sendAlarmCommandSchema,
  setAlarmPinSchema,
} from './alarm';
import {
  inviteContactSchema,
  removeContactSchema,
  updateContactSchema,
} from './contacts';
import {
  acceptInviteSchema,
  declineInviteSchema,
  type AcceptedInvite,
  type CreatedInvite,
} from './invites';
import {
  maintenanceItemReferenceSchema,
  saveMaintenanceItemSchema,
} from './maintenance';
import { acknowledgeAlertSchema, pushTokenSchema } from './notifications';
import {
  endShareSessionSchema,
  extendEscortSchema,
  startEscortSchema,
  startTrackingSchema,
} from './sharing';
import {
  cancelSosSchema,
  sendSosSchema,
  updateSosPositionSchema,
  type SosAlertDocument,
} from './sos';
import {
  linkVehicleSchema,
  setParkedModeSchema,
  updateVehicleSchema,
  vehicleReferenceSchema,
} from './vehicles';
import { deleteZoneSchema, saveZoneSchema } from './zones';

export const FUNCTIONS_REGION = 'southamerica-east1';

const schemas = {
  requestCode: requestCodeSchema,
  verifyCode: verifyCodeSchema,
  deleteAccount: z.object({}),
  registerPushToken: pushTokenSchema,
  unregisterPushToken: pushTokenSchema,
  linkVehicle: linkVehicleSchema,
  updateVehicle: updateVehicleSchema,
  unlinkVehicle: vehicleReferenceSchema,
  reportTheft: vehicleReferenceSchema,
  setParkedMode: setParkedModeSchema,
  saveZone: saveZoneSchema,
  deleteZone: deleteZoneSchema,
  saveMaintenanceItem: saveMaintenanceItemSchema,
  completeMaintenanceItem: maintenanceItemReferenceSchema,
  deleteMaintenanceItem: maintenanceItemReferenceSchema,
  setAlarmPin: setAlarmPinSchema,
  sendAlarmCommand: sendAlarmCommandSchema,
  saveAlarmSchedule: saveAlarmScheduleSchema,
  deleteAlarmSchedule: deleteAlarmScheduleSchema,
  inviteGuest: inviteGuestSchema,
  revokeGuest: revokeGuestSchema,
  inviteContact: inviteContactSchema,
  updateContact: updateContactSchema,
  removeContact: removeContactSchema,
  acceptInvite: acceptInviteSchema,
  declineInvite: declineInviteSchema,
  startTracking: startTrackingSchema,
  startEscort: startEscortSchema,
  extendEscort: extendEscortSchema,
  endShareSession: endShareSessionSchema,
  sendSos: sendSosSchema,
  updateSosPosition: updateSosPositionSchema,
  cancelSos: cancelSosSchema,
  acknowledgeAlert: acknowledgeAlertSchema,
};

interface Results {
  verifyCode: { token: string };
  linkVehicle: { vehicleId: string };
  sendAlarmCommand: { commandId: string };
  inviteGuest: CreatedInvite;
  inviteContact: CreatedInvite;
  acceptInvite: AcceptedInvite;
  sendSos: { status: SosAlertDocument['status'] };
}

export type CallableName = keyof typeof schemas;
type ParsedInputs = {
  [Name in CallableName]: z.output<(typeof schemas)[Name]>;
};

/** The payload that the client sends. */
export type CallableInput<Name extends CallableName> = z.input<
  (typeof schemas)[Name]
>;
/** The normalized payload that the handler receives. */
export type ParsedInput<Name extends CallableName> = ParsedInputs[Name];
export type CallableResult<Name extends CallableName> =
  Name extends keyof Results ? Results[Name] : void;

export const CALLABLE_SCHEMAS: {
  [Name in CallableName]: z.ZodType<ParsedInput<Name>>;
} = schemas;
export const CALLABLE_NAMES = z.object(schemas).keyof().options;
