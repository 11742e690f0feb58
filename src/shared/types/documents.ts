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
import type { NotificationDocument } from '../../../contracts/notifications';
import type {
  PhonePosition,
  ShareSessionDocument,
} from '../../../contracts/sharing';
import type { TripDocument } from '../../../contracts/trips';
import type { VehicleDocument } from '../../../contracts/vehicles';

type WithEpochTimes<Value> = Value extends Date
  ? number
  : Value extends object
    ? { [Key in keyof Value]: WithEpochTimes<Value[Key]> }
    : Value;

/** A document in the app: its times are epoch milliseconds, so that it survives JSON storage. */
type Cached<Document> = WithEpochTimes<Document> & { id: string };

export type Profile = Cached<UserDocument>;
export type Subscription = Cached<SubscriptionDocument>;
export type Vehicle = Cached<VehicleDocument>;
export type Trip = Cached<TripDocument>;
export type FixChunk = Cached<FixChunkDocument>;
export type MaintenanceItem = Cached<MaintenanceItemDocument>;
export type AlarmSite = Cached<AlarmSiteDocument>;
export type AlarmSchedule = Cached<AlarmScheduleDocument>;
export type AlarmEvent = Cached<AlarmEventDocument>;
export type SiteGuest = Cached<SiteGuestDocument>;
export type Contact = Cached<ContactDocument>;
export type ShareSession = Cached<ShareSessionDocument>;
export type LivePoint = Cached<PhonePosition>;
export type AppNotification = Cached<NotificationDocument>;
