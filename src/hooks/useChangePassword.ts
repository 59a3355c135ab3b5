import {useMutation} from '@tanstack/react-query';
import {changePassword} from '../services/password';
import {getToken, startSession} from '../store/accountStore';
import {useSession} from './useSession';

/** The server invalidates the current token, so the returned session replaces it. */
export function useChangePassword() {
  const {token} = useSession();
  return useMutation({
    mutationFn: changePassword,
    onSuccess: session => {
      const isStillSignedIn = getToken() === token;
      if (isStillSignedIn) {
        startSession(session);
      }
    },
  });
}
