import { getLanguage, resolveLocale } from '../i18n';
import { createProfileQuery } from '../shared/services/accountQueries';
import { watchLiveQuery } from '../shared/services/liveQueries';
import type { Unsubscribe } from '../shared/types/backend';
import type { Profile } from '../shared/types/documents';
import type { SessionEnvironment } from '../shared/types/environment';
import { combineSubscriptions } from '../shared/utils/subscriptions';

/**
 * Applies the language, copies it to the profile for the server's messages, and signs out
 * when the account is deleted.
 */
export function startProfileSync(environment: SessionEnvironment): Unsubscribe {
  const { services, deviceStore, i18n, backend, userId } = environment;
  const { reportError } = services.crashReporter;
  let profile: Profile | undefined;
  let savedLanguage: string | undefined;

  function applyLanguage(): void {
    const locale = resolveLocale(
      services.config.deviceLocale,
      deviceStore.getState().language,
      profile?.country,
    );
    if (locale !== i18n.language) {
      i18n.changeLanguage(locale).catch(reportError);
    }
    const language = getLanguage(locale);
    // Saved once per choice, so that two phones in different languages do not loop.
    if (profile && savedLanguage !== language) {
      savedLanguage = language;
      if (profile.language !== language) {
        backend
          .updateDocument(`users/${userId}`, { language })
          .catch(reportError);
      }
    }
  }

  return combineSubscriptions(
    deviceStore.subscribe(applyLanguage),
    watchLiveQuery(environment, createProfileQuery(userId), profiles => {
      [profile] = profiles;
      if (profile) {
        applyLanguage();
      } else {
        backend.signOut().catch(reportError);
      }
    }),
  );
}
