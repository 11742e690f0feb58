import { COUNTRY_TIME_ZONES } from '../../contracts/countries';
import { DAY_MS, HOUR_MS } from '../../contracts/time';
import type { Dependencies } from '../../functions/src/dependencies';
import { writeDocuments } from '../../functions/src/shared/paging';
import { FakeAlarmPanel } from '../../test/fakes/operatorFakes';
import { createDevDependencies } from '../functions/dependencies';
import { addContact, createAccount } from './accounts';
import { DEMO_ACCOUNTS, DEMO_PANEL_ID } from './demoValues';
import { seedAlarm } from './seedAlarm';
import { seedVehicles } from './seedVehicles';

export const DEMO_SESSION_ID = 'demo-tracking';

/** Creates the demo accounts and a week of their history, through the server's own handlers. */
export async function seedDemoData(): Promise<void> {
  // Accounts, links and odometer readings are dated before the history that follows them.
  let clockOffsetMs = -20 * DAY_MS;
  const dependencies: Dependencies = {
    ...createDevDependencies(),
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    mailer: { send: async () => {} },
    alarmPanel: new FakeAlarmPanel(),
  };

  const lucia = await createAccount(dependencies, {
    ...DEMO_ACCOUNTS.lucia,
    plan: 'premium',
    subscriptions: [
      { kind: 'auto', status: 'active', country: 'AR' },
      { kind: 'home', status: 'active', country: 'AR' },
    ],
    sites: [
      { panelId: DEMO_PANEL_ID, name: 'Casa', timeZone: COUNTRY_TIME_ZONES.AR },
    ],
  });
  const sofia = await createAccount(dependencies, DEMO_ACCOUNTS.sofia);
  const martin = await createAccount(dependencies, {
    ...DEMO_ACCOUNTS.martin,
    country: 'CL',
    subscriptions: [{ kind: 'auto', status: 'active', country: 'CL' }],
  });
  await addContact(lucia, sofia);
  await addContact(sofia, lucia);
  await addContact(lucia, martin, false);
  const vehicleId = await seedVehicles(createDevDependencies(), lucia, martin);

  clockOffsetMs = 0;
  await seedAlarm(dependencies, lucia, sofia);
  await lucia.call('setParkedMode', { vehicleId, parked: true });
  await lucia.call('inviteContact', {
    invitee: 'paula@example.com',
    canSeeLocation: true,
  });
  await sofia.call('inviteContact', {
    invitee: martin.email,
    canSeeLocation: true,
  });
  await sofia.call('startTracking', {
    sessionId: DEMO_SESSION_ID,
    durationMinutes: 120,
  });
  await writeDocuments(
    dependencies.database.notifications,
    (batch, snapshot) => {
      const { ts, type } = snapshot.data();
      batch.update(snapshot.ref, {
        read: type === 'invite_accepted' || Date.now() - ts.getTime() > HOUR_MS,
      });
    },
  );
}
