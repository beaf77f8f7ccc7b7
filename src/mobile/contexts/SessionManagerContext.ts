import { createContext } from 'react';
import type { SessionManager } from '../services/session/session-manager';
import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}
