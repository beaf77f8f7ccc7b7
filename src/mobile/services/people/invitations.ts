import {
  invitationSchema,
  type Invitation,
  type UserFields,
} from '@standfast/domain';
import { saveRecord, storeResponseRecord } from '../api/online-writes';
import type { SessionResources } from '../session/session-resources';

export function getInviteCode({ inviteUrl }: Invitation): string {
  return inviteUrl.slice(inviteUrl.indexOf('#') + 1);
}

async function requestInvitation(
  session: SessionResources,
  url: string,
  data?: object,
): Promise<Invitation> {
  const invitation = await session.apiClient.requestJson(
    { method: 'POST', url, data },
    invitationSchema,
  );
  await storeResponseRecord(session, 'users', invitation.user);
  return invitation;
}

export async function inviteUser(
  session: SessionResources,
  id: string,
  fields: UserFields,
): Promise<Invitation> {
  const { user: original, inviteUrl } = await requestInvitation(
    session,
    '/users',
    { ...fields, id },
  );
  // A repeated create returns the user as first stored, without any later edit in the form.
  const user = await saveRecord(session, 'users', { id, original, fields });
  return { user, inviteUrl };
}

/** Invalidates the user's earlier invite. Accepting the new one resets their password. */
export function renewInvite(
  session: SessionResources,
  userId: string,
): Promise<Invitation> {
  return requestInvitation(session, `/users/${userId}/invite`);
}
