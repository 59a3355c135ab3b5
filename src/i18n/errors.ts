import {i18n} from '.';
import {en} from '../../translations/en';
import {ApiError} from '../services/ApiError';

function isTranslatedCode(code: string): code is keyof typeof en.errors {
  return Object.hasOwn(en.errors, code);
}

/** Returns the user-facing text for `error`, selected by its API error code. */
export function translateError(error: unknown): string {
  const code =
    error instanceof ApiError && isTranslatedCode(error.code)
      ? error.code
      : 'internal_error';
  return i18n.t(`errors.${code}`);
}
