import {createContext, useContext} from 'react';
import type {Schemas} from '../services/apiTypes';

export const SessionContext = createContext<Schemas['Session'] | null>(null);

/** Returns the token and profile of the signed-in user. */
export function useSession(): Schemas['Session'] {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called while no user is signed in');
  }
  return session;
}
