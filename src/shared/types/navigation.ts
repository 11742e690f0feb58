import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type VehicleParams = { vehicleId: string };
type SiteParams = { siteId: string };

export type RouteParams = {
  SignIn: undefined;
  EnterCode: { email: string };
  ProfileSetup: undefined;
  NotificationPrompt: undefined;

  Home: undefined;
  Notifications: undefined;

  VehicleList: undefined;
  AddVehicle: undefined;
  EditVehicle: VehicleParams;
  VehicleMap: VehicleParams & { theftNotificationId?: string };
  SpeedLimit: VehicleParams;
  Zones: VehicleParams;
  ZoneEditor: VehicleParams & { zoneId?: string };
  TripHistory: VehicleParams;
  TripDetail: VehicleParams & { startAt: number };
  Maintenance: VehicleParams;
  MaintenanceEditor: VehicleParams & { itemId?: string };

  AlarmSite: SiteParams;
  AlarmSchedules: SiteParams;
  ScheduleEditor: SiteParams & { scheduleId?: string };
  AlarmHistory: SiteParams;
  Guests: SiteParams;
  InviteGuest: SiteParams;

  Contacts: undefined;
  InviteContact: { inviteBack: { name: string; email: string } } | undefined;
  EnterInviteCode: undefined;
  Tracking: undefined;
  Escort: undefined;
  LiveMap: { sessionId: string };
  Sos: undefined;
  IncomingAlert: { notificationId: string };

  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Services: undefined;
  Support: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

/** A destination as plain data. */
export type AppRoute = {
  [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] };
}[keyof RouteParams];
