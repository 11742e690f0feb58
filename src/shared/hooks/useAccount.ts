import { useMutation } from '@tanstack/react-query';
import {
  isServiceOffered,
  isSubscriptionActive,
  type EditableProfile,
  type ServiceKind,
} from '../../../contracts/accounts';
import type { Country } from '../../../contracts/countries';
import { getDeviceCountry } from '../../i18n';
import {
  createProfileQuery,
  createSubscriptionsQuery,
} from '../services/accountQueries';
import { useServices, useUserId } from './useEnvironment';
import { selectAll, selectFirst, useLiveQuery } from './useLiveQuery';

export function useProfile() {
  return useLiveQuery(createProfileQuery(useUserId()), selectFirst);
}

/** Falls back to the phone's region, so that call buttons work before the profile loads. */
export function useCountry(): Country {
  const { config } = useServices();
  return (
    useProfile().data?.country ?? getDeviceCountry(config.deviceLocale) ?? 'AR'
  );
}

export function useSubscriptions() {
  return useLiveQuery(createSubscriptionsQuery(useUserId()), selectAll);
}

/** Undefined while the subscriptions are loading. */
export function useHasService(kind: ServiceKind): boolean | undefined {
  const country = useCountry();
  return useSubscriptions().data?.some(
    subscription =>
      subscription.kind === kind &&
      isSubscriptionActive(subscription) &&
      isServiceOffered(kind, country),
  );
}

export function useUpdateProfile(onSuccess?: () => void) {
  const { backend } = useServices();
  const userId = useUserId();
  return useMutation({
    onSuccess,
    mutationFn: (fields: Partial<EditableProfile>) =>
      backend.updateDocument(`users/${userId}`, fields),
  });
}
