import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase-admin/firestore';
import type {
  SubscriptionDocument,
  UserDocument,
} from '../../../contracts/accounts';
import type {
  AlarmEventDocument,
  AlarmScheduleDocument,
  AlarmSiteDocument,
  SiteGuestDocument,
} from '../../../contracts/alarm';
import type { ContactDocument } from '../../../contracts/contacts';
import type { FixChunkDocument } from '../../../contracts/fixChunks';
import type { MaintenanceItemDocument } from '../../../contracts/maintenance';
import type {
  PhonePosition,
  ShareSessionDocument,
} from '../../../contracts/sharing';
import type { SosAlertDocument } from '../../../contracts/sos';
import { convertTimestamps } from '../../../contracts/timestamps';
import type { TripDocument } from '../../../contracts/trips';
import type * as records from './records';

/** The part of a Transaction or a WriteBatch that creates documents. */
export interface Writer {
  set<Data>(reference: DocumentReference<Data>, data: Data): unknown;
}

function createConverter<
  Data extends DocumentData,
>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: DocumentData) => data,
    // Only the server and the validated client writes of firestore.rules produce documents.
    fromFirestore: snapshot =>
      convertTimestamps(snapshot.data(), Timestamp, timestamp =>
        timestamp.toDate(),
      ) as Data,
  };
}

/** Returns typed references to every collection. Timestamps are read as Dates. */
export function createDatabase(firestore: Firestore) {
  const getCollection = <Data extends DocumentData>(path: string) =>
    firestore.collection(path).withConverter(createConverter<Data>());
  const getCollectionGroup = <Data extends DocumentData>(name: string) =>
    firestore.collectionGroup(name).withConverter(createConverter<Data>());

  return {
    firestore,
    users: getCollection<UserDocument>('users'),
    subscriptions: getCollection<SubscriptionDocument>('subscriptions'),
    accountDeletions:
      getCollection<records.AccountDeletionRecord>('accountDeletions'),
    emailCodes: getCollection<records.EmailCodeRecord>('emailCodes'),
    rateLimits: getCollection<records.RateLimitRecord>('rateLimits'),
    operatorRequests:
      getCollection<records.OperatorRequestRecord>('operatorRequests'),
    notifications: getCollection<records.NotificationRecord>('notifications'),
    pushTokens: getCollection<records.PushTokenRecord>('pushTokens'),

    vehicles: getCollection<records.VehicleRecord>('vehicles'),
    devices: getCollection<records.DeviceRecord>('devices'),
    getTrips: (vehicleId: string) =>
      getCollection<TripDocument>(`vehicles/${vehicleId}/trips`),
    getFixChunks: (vehicleId: string) =>
      getCollection<FixChunkDocument>(`vehicles/${vehicleId}/fixChunks`),
    getMaintenanceItems: (vehicleId: string) =>
      getCollection<MaintenanceItemDocument>(
        `vehicles/${vehicleId}/maintenanceItems`,
      ),
    allTrips: getCollectionGroup<TripDocument>('trips'),
    allFixChunks: getCollectionGroup<FixChunkDocument>('fixChunks'),

    contacts: getCollection<ContactDocument>('contacts'),
    inviteCodes: getCollection<records.InviteCodeRecord>('inviteCodes'),
    shareSessions: getCollection<ShareSessionDocument>('shareSessions'),
    getLivePoint: (sessionId: string) =>
      getCollection<PhonePosition>(`shareSessions/${sessionId}/livePoints`).doc(
        'latest',
      ),
    sosAlerts: getCollection<SosAlertDocument>('sosAlerts'),

    alarmSites: getCollection<AlarmSiteDocument>('alarmSites'),
    siteGuests: getCollection<SiteGuestDocument>('siteGuests'),
    alarmPins: getCollection<records.AlarmPinRecord>('alarmPins'),
    alarmCommands: getCollection<records.AlarmCommandRecord>('alarmCommands'),
    getAlarmEvents: (siteId: string) =>
      getCollection<AlarmEventDocument>(`alarmSites/${siteId}/events`),
    getSchedules: (siteId: string) =>
      getCollection<AlarmScheduleDocument>(`alarmSites/${siteId}/schedules`),
    getPanelEventReceipts: (siteId: string) =>
      getCollection<records.PanelEventReceiptRecord>(
        `alarmSites/${siteId}/panelEventReceipts`,
      ),
    allAlarmEvents: getCollectionGroup<AlarmEventDocument>('events'),
    allSchedules: getCollectionGroup<AlarmScheduleDocument>('schedules'),
  };
}

export type Database = ReturnType<typeof createDatabase>;
