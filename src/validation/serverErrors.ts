import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import {translateError} from '../i18n/errors';
import {ApiError} from '../services/ApiError';

/** Shows `error` under the first of `fieldNames` that the server refused, or else as `root`. */
export function setServerError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: Error,
  fieldNames: readonly FieldPath<Values>[],
): void {
  const refusedName = fieldNames.find(
    name => error instanceof ApiError && name in error.fieldErrors,
  );
  setError(
    refusedName ?? 'root',
    {message: translateError(error)},
    {shouldFocus: true},
  );
}
