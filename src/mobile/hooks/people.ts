import type {
  Contractor,
  Invitation,
  PasswordChangeInput,
  User,
  UserFields,
} from '@standfast/domain';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { listRecords } from '../database/replica';
import {
  countContractors,
  countUsers,
  searchContractors,
  searchUsers,
  type UserFilter,
} from '../database/people';
import { changePassword } from '../services/people/change-password';
import { inviteUser, renewInvite } from '../services/people/invitations';
import { useAction, useFormAction } from './actions';
import { useLocalPages, useLocalQuery } from './local-queries';

/** Uses one collator: on Hermes, `localeCompare` creates one for every comparison. */
function sortByName<Item>(
  items: Item[],
  getName: (item: Item) => string,
): Item[] {
  const collator = new Intl.Collator('en-AU');
  return items.sort((first, second) =>
    collator.compare(getName(first), getName(second)),
  );
}

/** In name order. */
export function useUsers(): UseQueryResult<User[]> {
  return useLocalQuery(['users'], async ({ database }) =>
    sortByName(await listRecords(database, 'users'), user => user.displayName),
  );
}

/** In name order. */
export function useContractors(): UseQueryResult<Contractor[]> {
  return useLocalQuery(['contractors'], async ({ database }) =>
    sortByName(
      await listRecords(database, 'contractors'),
      contractor => contractor.name,
    ),
  );
}

export function useUserPages(
  filter: UserFilter,
): UseInfiniteQueryResult<User[]> {
  return useLocalPages(['userPages', filter], ({ database }, range) =>
    searchUsers(database, filter, range),
  );
}

export function useUserCount(filter: UserFilter): UseQueryResult<number> {
  return useLocalQuery(
    ['userCount', filter],
    ({ database }) => countUsers(database, filter),
    { placeholderData: keepPreviousData },
  );
}

export function useContractorCount(searchText: string): UseQueryResult<number> {
  return useLocalQuery(
    ['contractorCount', searchText],
    ({ database }) => countContractors(database, searchText),
    { placeholderData: keepPreviousData },
  );
}

export function useContractorPages(
  searchText: string,
): UseInfiniteQueryResult<Contractor[]> {
  return useLocalPages(['contractorPages', searchText], ({ database }, range) =>
    searchContractors(database, searchText, range),
  );
}

/** Creates a user. Every attempt uses the same id. */
export function useInviteUser(): UseMutationResult<
  Invitation,
  Error,
  UserFields
> {
  const [id] = useState(() => createUuid());
  return useFormAction((session, fields) => inviteUser(session, id, fields));
}

export function useRenewInvite(): UseMutationResult<Invitation, Error, string> {
  return useAction(renewInvite);
}

export function useChangePassword(): UseMutationResult<
  User,
  Error,
  PasswordChangeInput
> {
  return useFormAction(changePassword);
}
