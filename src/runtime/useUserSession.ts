import { createContext } from 'react';
import { useRequiredContext } from '../shared/hooks/useEnvironment';
import type { UserSession } from './userSession';

export const UserSessionContext = createContext<UserSession | null>(null);

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}
