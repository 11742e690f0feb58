import type { Unsubscribe } from '../types/backend';

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Returns a function that keeps one subscription open while it was last called with true. */
export function createSubscriptionToggle(
  subscribe: () => Unsubscribe,
): (isActive: boolean) => void {
  let unsubscribe: Unsubscribe | null = null;
  return isActive => {
    if (isActive) {
      unsubscribe ??= subscribe();
    } else {
      unsubscribe?.();
      unsubscribe = null;
    }
  };
}
