import { z } from 'zod';
import {
  isSubscriptionActive,
  planSchema,
  serviceKindSchema,
  subscriptionStatusSchema,
  type SubscriptionDocument,
} from '../../../contracts/accounts';
import { countrySchema } from '../../../contracts/countries';
import { emailSchema } from '../../../contracts/fields';
import {
  readProvisionedSite,
  siteSettingsSchema,
  writeProvisionedSite,
} from '../alarm/provisionSites';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import type { Writer } from '../shared/database';
import { parseInput } from '../shared/parseInput';
import { setVehicleServiceActive } from '../vehicles/suspension';
import { findOrCreateAccount } from './createAccount';
import { getSubscriptionReference } from './subscriptions';

const MAX_SITE_COUNT = 50;

function areUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const bodySchema = z
  .object({
    email: emailSchema,
    plan: planSchema,
    unlimitedTracking: z.boolean(),
    subscriptions: z
      .array(
        z.object({
          kind: serviceKindSchema,
          status: subscriptionStatusSchema,
          country: countrySchema,
        }),
      )
      .refine(
        subscriptions => areUnique(subscriptions.map(({ kind }) => kind)),
        'expected each kind at most once',
      ),
    sites: z
      .array(siteSettingsSchema)
      .max(MAX_SITE_COUNT)
      .refine(
        sites => areUnique(sites.map(({ panelId }) => panelId)),
        'expected each panelId at most once',
      )
      .default([]),
  })
  .refine(body => body.plan === 'premium' || !body.unlimitedTracking, {
    path: ['unlimitedTracking'],
    error: 'expected false with plan "basic"',
  });

export type ProvisionAccountBody = z.input<typeof bodySchema>;

function writeSubscription(
  writer: Writer,
  dependencies: Dependencies,
  subscription: SubscriptionDocument,
  wasActive: boolean,
): void {
  const { userId, kind } = subscription;
  const reference = getSubscriptionReference(
    dependencies.database,
    userId,
    kind,
  );
  writer.set(reference, subscription);
  if (wasActive && !isSubscriptionActive(subscription)) {
    addNotification(writer, dependencies, {
      userId,
      refId: reference.id,
      eventKey: dependencies.clock.now().getTime(),
      content: { type: 'service_suspended', params: { serviceKind: kind } },
    });
  }
}

/** Upserts the plan, subscriptions and sites. Those that `body` omits stay as they are. */
export async function provisionAccount(
  dependencies: Dependencies,
  body: unknown,
): Promise<{ userId: string; siteIds: string[] }> {
  const { database } = dependencies;
  const { email, plan, unlimitedTracking, subscriptions, sites } = parseInput(
    bodySchema,
    body,
  );
  const userId = await findOrCreateAccount(
    dependencies,
    email,
    subscriptions[0]?.country,
  );

  const siteIds = await database.firestore.runTransaction(async transaction => {
    const [stored, vehicles, ownedSites, provisionedSites] = await Promise.all([
      transaction.get(database.subscriptions.where('userId', '==', userId)),
      transaction.get(database.vehicles.where('ownerId', '==', userId)),
      transaction.get(database.alarmSites.where('ownerId', '==', userId)),
      Promise.all(
        sites.map(site =>
          readProvisionedSite(transaction, database, userId, site),
        ),
      ),
    ]);
    const isActive = { auto: false, home: false };
    for (const subscription of stored.docs.map(snapshot => snapshot.data())) {
      isActive[subscription.kind] = isSubscriptionActive(subscription);
    }

    transaction.update(database.users.doc(userId), { plan, unlimitedTracking });
    for (const settings of subscriptions) {
      const subscription = { userId, ...settings };
      writeSubscription(
        transaction,
        dependencies,
        subscription,
        isActive[subscription.kind],
      );
      isActive[subscription.kind] = isSubscriptionActive(subscription);
    }
    // These copies let ingest and commands authorize without a second read.
    vehicles.forEach(vehicle =>
      setVehicleServiceActive(
        transaction,
        dependencies,
        vehicle,
        isActive.auto,
      ),
    );
    ownedSites.forEach(({ ref }) =>
      transaction.update(ref, { subscriptionActive: isActive.home }),
    );
    provisionedSites.forEach(site =>
      writeProvisionedSite(transaction, dependencies, site, isActive.home),
    );
    return provisionedSites.map(site => site.siteId);
  });
  return { userId, siteIds };
}
