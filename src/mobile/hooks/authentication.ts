import type { InviteAcceptanceInput, LoginInput } from '@standfast/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSessionManager } from '../contexts/SessionManagerContext';
import { getErrorCode } from '../services/api/request-errors';
import type { SessionState } from '../services/session/session-manager';
import { useAction } from './actions';

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

interface AuthenticationRequest<Input> {
  sendRequest: (input: Input) => void;
  isPending: boolean;
  errorCode: string | null;
}

function useAuthenticationRequest<Input>(
  mutationFn: (input: Input) => Promise<void>,
): AuthenticationRequest<Input> {
  const { mutate, isPending, error } = useMutation({ mutationFn });
  return {
    sendRequest: input => mutate(input),
    isPending,
    errorCode: error && getErrorCode(error),
  };
}

export function useSignIn(): AuthenticationRequest<LoginInput> {
  return useAuthenticationRequest(useSessionManager().signIn);
}

export function useAcceptInvite(): AuthenticationRequest<InviteAcceptanceInput> {
  return useAuthenticationRequest(useSessionManager().acceptInvite);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useAction(useSessionManager().signOut);
}
