import type {TextInputProps} from 'react-native';
import {MAX_EMAIL_LENGTH} from '../validation/email';

export const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_EMAIL_LENGTH,
} satisfies TextInputProps;
