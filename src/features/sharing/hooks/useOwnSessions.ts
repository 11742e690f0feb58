import { useStore } from 'zustand';
import { useUserSession } from '../../../runtime/useUserSession';
import { useHasPassed } from '../../../shared/hooks/useNow';
import type { ShareSession } from '../../../shared/types/documents';

function useOpenSession(kind: ShareSession['kind']): {
  session: ShareSession | undefined;
  isExpired: boolean;
} {
  const session = useStore(useUserSession().sharing.store, ({ sessions }) =>
    sessions.find(candidate => candidate.kind === kind),
  );
  const hasEnded = useHasPassed(session?.endsAt ?? null);
  return { session, isExpired: hasEnded || session?.status === 'expired' };
}

export function useOwnTracking(): ShareSession | undefined {
  const { session, isExpired } = useOpenSession('tracking');
  return isExpired ? undefined : session;
}

/** An expired escort stays open until the user answers it. */
export function useOwnEscort() {
  return useOpenSession('escort');
}
