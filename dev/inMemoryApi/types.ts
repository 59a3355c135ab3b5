import type {
  Endpoint,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from '../../src/services/apiTypes';
import type {createApiState} from './handlers';

export type ApiState = ReturnType<typeof createApiState>;

export type ApiRequest<E extends Endpoint> = {
  path: NonNullable<PathParameters<E>>;
  query: NonNullable<QueryParameters<E>>;
  body: RequestBody<E>;
  token: string | undefined;
};

/** Returns the response body, or throws an ApiError to refuse the request. */
export type Handler<E extends Endpoint> = (
  request: ApiRequest<E>,
  state: ApiState,
) => ResponseBody<E> | Promise<ResponseBody<E>>;

export type Handlers = {[E in Endpoint]?: Handler<E>};
