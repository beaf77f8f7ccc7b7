import {
  getTerritoryDate,
  hasPermission,
  type DisasterEvent,
  type Permission,
} from '@standfast/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useSession } from '../contexts/SessionContext';
import type { TerritoryCalendar } from '../locales/formatters';
import { getAccount, type Account } from '../services/session/account';
import { selectEvent } from '../services/session/selected-event';
import { useAction } from './actions';
import { useLocalQuery } from './local-queries';

export function useAccountQuery(): UseQueryResult<Account> {
  return useLocalQuery(['account'], getAccount);
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useAccount().user.role, permission);
}

export function useTerritoryCalendar(): TerritoryCalendar {
  const { utcOffsetMinutes } = useAccount().territory;
  const { clock } = useSession().device;
  return {
    today: getTerritoryDate(clock.now(), utcOffsetMinutes),
    utcOffsetMinutes,
  };
}

export function useSelectEvent(): UseMutationResult<void, Error, string> {
  return useAction(selectEvent);
}

export function useEvent(eventId: string | undefined): DisasterEvent | null {
  return useAccount().events.find(event => event.id === eventId) ?? null;
}

/** Newest first. */
export function useActiveEvents(): DisasterEvent[] {
  return useAccount().events.filter(event => event.status === 'active');
}
