import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {ApiError} from '../services/ApiError';
import type {Schemas} from '../services/apiTypes';

type AccountState = {
  session: Schemas['Session'] | null;
  /** The server's reason for ending the last session. The sign-in screen shows it. */
  sessionError: ApiError | null;
};

export const useAccountStore = create<AccountState>()(
  persist((): AccountState => ({session: null, sessionError: null}), {
    name: 'qandil.account',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({session}) => ({session}),
  }),
);

export function getToken(): string | undefined {
  return useAccountStore.getState().session?.token;
}

export function startSession(session: Schemas['Session']): void {
  useAccountStore.setState({session, sessionError: null});
}

export function signOut(): void {
  useAccountStore.setState({session: null, sessionError: null});
}

/** Ends the session, unless `token` was replaced while its request was in flight. */
export function rejectToken(token: string, error: ApiError): void {
  if (token === getToken()) {
    useAccountStore.setState({session: null, sessionError: error});
  }
}

/** Stores `profile`, unless another user signed in while it was being downloaded. */
export function updateProfile(profile: Schemas['Profile']): void {
  const {session} = useAccountStore.getState();
  if (session?.profile.id === profile.id) {
    useAccountStore.setState({session: {...session, profile}});
  }
}
