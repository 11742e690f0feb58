import {
  isPinRequiredForSchedule,
  MAX_SCHEDULE_COUNT,
  type AlarmScheduleSettings,
} from '../../../contracts/alarm';
import { createError } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { getNextRunTime } from './nextRun';
import { verifyPin } from './pins';
import { requireSiteOwner } from './siteAccess';

type Settings = Omit<AlarmScheduleSettings, 'id'>;

function areConflicting(first: Settings, second: Settings): boolean {
  return (
    first.enabled &&
    second.enabled &&
    first.action !== second.action &&
    first.time === second.time &&
    first.weekdays.some(weekday => second.weekdays.includes(weekday))
  );
}

export const saveAlarmSchedule: Handler<'saveAlarmSchedule'> = async (
  dependencies,
  caller,
  { siteId, schedule, pin },
) => {
  const { database, clock } = dependencies;
  const siteReference = database.alarmSites.doc(siteId);
  if (isPinRequiredForSchedule(schedule)) {
    requireSiteOwner(await siteReference.get(), caller);
    if (!pin) {
      throw createError(
        'pin_required',
        'pin is required to enable a schedule with action "disarm"',
      );
    }
    await verifyPin(dependencies, caller, siteId, pin);
  }

  const { id, ...settings } = schedule;
  const schedules = database.getSchedules(siteId);
  await database.firestore.runTransaction(async transaction => {
    const site = requireSiteOwner(await transaction.get(siteReference), caller);
    const others = (await transaction.get(schedules)).docs.filter(
      other => other.id !== id,
    );
    if (others.length >= MAX_SCHEDULE_COUNT) {
      throw createError(
        'schedule_limit_reached',
        `siteId "${siteId}" already has ${MAX_SCHEDULE_COUNT} schedules`,
      );
    }
    const conflict = others.find(other =>
      areConflicting(other.data(), settings),
    );
    if (conflict) {
      throw createError(
        'schedule_conflict',
        `schedule.time "${settings.time}" has the opposite action in schedule "${conflict.id}"`,
      );
    }
    transaction.set(schedules.doc(id), {
      ...settings,
      siteId,
      nextRunAt: getNextRunTime(settings, site.timeZone, clock.now()),
    });
  });
};

export const deleteAlarmSchedule: Handler<'deleteAlarmSchedule'> = async (
  { database },
  caller,
  { siteId, scheduleId },
) => {
  requireSiteOwner(await database.alarmSites.doc(siteId).get(), caller);
  await database.getSchedules(siteId).doc(scheduleId).delete();
};
