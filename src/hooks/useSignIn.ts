import {useMutation} from '@tanstack/react-query';
import {getLanguage} from '../i18n';
import {requestCode, verifyCredentials} from '../services/signIn';
import {startSession} from '../store/accountStore';

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) =>
      requestCode({email, language: getLanguage()}),
  });
}

export function useSignIn() {
  return useMutation({mutationFn: verifyCredentials, onSuccess: startSession});
}
