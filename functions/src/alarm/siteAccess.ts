import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AlarmSiteDocument } from '../../../contracts/alarm';
import { createSubscriptionError } from '../accounts/subscriptions';
import { createError } from '../shared/errors';
import type { Caller } from '../shared/handlers';

export interface AlarmSite extends AlarmSiteDocument {
  id: string;
}

/** Returns the site if the caller is its owner or an accepted guest and its service is active. */
export function requireSiteMember(
  snapshot: DocumentSnapshot<AlarmSiteDocument>,
  caller: Caller,
): AlarmSite {
  const site = snapshot.data();
  if (!site?.memberIds.includes(caller.id)) {
    throw createError(
      'permission_denied',
      `siteId "${snapshot.id}" is not a site of the caller`,
    );
  }
  if (!site.subscriptionActive) {
    throw createSubscriptionError('home');
  }
  return { ...site, id: snapshot.id };
}

export function requireSiteOwner(
  snapshot: DocumentSnapshot<AlarmSiteDocument>,
  caller: Caller,
): AlarmSite {
  const site = requireSiteMember(snapshot, caller);
  if (site.ownerId !== caller.id) {
    throw createError(
      'permission_denied',
      `the caller is a guest of siteId "${site.id}", not its owner`,
    );
  }
  return site;
}
