import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { COUNTRY_TIME_ZONES, type Country } from '../../contracts/countries';
import { emailSchema } from '../../contracts/fields';
import { parseInput } from '../../functions/src/shared/parseInput';
import { expireShareSessions } from '../../functions/src/sharing/expireShareSessions';
import { createDevDependencies } from '../functions/dependencies';
import { createCaller } from '../seed/accounts';
import { DEMO_HOME } from '../seed/demoValues';
import { postWebhook } from './operatorClient';

interface ProvisionOptions {
  country: Country;
  premium?: boolean;
  panel?: string;
}

async function readUser(email: string) {
  const [snapshot] = (
    await createDevDependencies()
      .database.users.where('email', '==', parseInput(emailSchema, email))
      .get()
  ).docs;
  if (!snapshot) {
    throw new Error(`email "${email}" has no account`);
  }
  return { ...snapshot.data(), id: snapshot.id };
}

export async function provisionAddress(
  email: string,
  { country, premium = false, panel }: ProvisionOptions,
): Promise<void> {
  const kinds = panel ? ['auto', 'home'] : ['auto'];
  console.log(
    await postWebhook('provisionAccount', {
      email,
      plan: premium ? 'premium' : 'basic',
      unlimitedTracking: premium,
      subscriptions: kinds.map(kind => ({ kind, status: 'active', country })),
      sites: panel
        ? [
            {
              panelId: panel,
              name: 'Casa',
              timeZone: COUNTRY_TIME_ZONES[country],
            },
          ]
        : [],
    }),
  );
}

export async function setSubscriptionStatus(
  email: string,
  status: 'active' | 'suspended',
): Promise<void> {
  const { id, plan, unlimitedTracking } = await readUser(email);
  const stored = await createDevDependencies()
    .database.subscriptions.where('userId', '==', id)
    .get();
  const subscriptions = stored.docs.map(snapshot => ({
    ...snapshot.data(),
    status,
  }));
  await postWebhook('provisionAccount', {
    email,
    plan,
    unlimitedTracking,
    subscriptions,
  });
  console.log(`${subscriptions.length} subscriptions are now ${status}`);
}

export async function sendSosAs(email: string): Promise<void> {
  const callFunction = createCaller(
    createDevDependencies(),
    (await readUser(email)).id,
  );
  const ts = new Date().toISOString();
  console.log(
    await callFunction('sendSos', {
      alertId: randomUUID(),
      ts,
      position: { ...DEMO_HOME, accuracyM: 12, ts },
    }),
  );
}

export async function expireSessionsWithin(minutes: number): Promise<void> {
  await expireShareSessions(
    createDevDependencies(),
    addMinutes(new Date(), minutes),
  );
  console.log(`expired the sessions that end within ${minutes} minutes`);
}
