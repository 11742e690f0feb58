import type {
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { AlarmScheduleDocument } from '../../../contracts/alarm';
import { createLabelSchema } from '../../../contracts/fields';
import type { Dependencies } from '../dependencies';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import { getNextRunTime } from './nextRun';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const panelIdSchema = z.string().trim().min(1).max(64);

export const siteSettingsSchema = z.object({
  panelId: panelIdSchema,
  name: createLabelSchema(60),
  timeZone: z.string().trim().refine(isTimeZone, 'expected an IANA time zone'),
});
type SiteSettings = z.infer<typeof siteSettingsSchema>;

interface ProvisionedSite {
  siteId: string;
  ownerId: string;
  isNew: boolean;
  settings: SiteSettings;
  /** The schedules whose next run changes with the site's time zone. */
  affectedSchedules: QueryDocumentSnapshot<AlarmScheduleDocument>[];
}

export function querySiteByPanel(database: Database, panelId: string) {
  return database.alarmSites.where('panelId', '==', panelId).limit(1);
}

export async function readProvisionedSite(
  transaction: Transaction,
  database: Database,
  ownerId: string,
  settings: SiteSettings,
): Promise<ProvisionedSite> {
  const [stored] = (
    await transaction.get(querySiteByPanel(database, settings.panelId))
  ).docs;
  if (stored && stored.data().ownerId !== ownerId) {
    throw createError(
      'panel_already_linked',
      `panelId "${settings.panelId}" belongs to another account`,
    );
  }
  const changesTimeZone =
    stored && stored.data().timeZone !== settings.timeZone;
  const affectedSchedules = changesTimeZone
    ? (await transaction.get(database.getSchedules(stored.id))).docs
    : [];
  return {
    siteId: stored?.id ?? database.alarmSites.doc().id,
    ownerId,
    isNew: !stored,
    settings,
    affectedSchedules,
  };
}

export function writeProvisionedSite(
  transaction: Transaction,
  { database, clock }: Dependencies,
  { siteId, ownerId, isNew, settings, affectedSchedules }: ProvisionedSite,
  subscriptionActive: boolean,
): void {
  const reference = database.alarmSites.doc(siteId);
  if (!isNew) {
    transaction.update(reference, settings);
    for (const schedule of affectedSchedules) {
      transaction.update(schedule.ref, {
        nextRunAt: getNextRunTime(
          schedule.data(),
          settings.timeZone,
          clock.now(),
        ),
      });
    }
    return;
  }
  transaction.set(reference, {
    ...settings,
    ownerId,
    state: 'disarmed',
    updatedAt: clock.now(),
    memberIds: [ownerId],
    memberIdsWithPin: [],
    subscriptionActive,
    pendingCommand: null,
    lastFailure: null,
    confirmedAt: null,
    disarmedAt: null,
    triggeredAt: null,
  });
}
