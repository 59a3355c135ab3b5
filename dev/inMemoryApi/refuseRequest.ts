import {ApiError} from '../../src/services/ApiError';

export function refuseRequest(
  status: number,
  code: string,
  fieldErrors?: Record<string, string>,
): never {
  throw new ApiError(status, {code, message: code, fieldErrors});
}
