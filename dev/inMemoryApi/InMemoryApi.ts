import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {ApiError} from '../../src/services/ApiError';
import type {Endpoint} from '../../src/services/apiTypes';
import {createApiState, defaultHandlers} from './handlers';
import type {ApiRequest, Handler, Handlers} from './types';

const failureCodes = {
  offline: AxiosError.ERR_NETWORK,
  timeout: AxiosError.ECONNABORTED,
};

/** A stand-in for the server, as an axios adapter. */
export class InMemoryApi {
  readonly state = createApiState();
  /** Assign an endpoint's handler to replace its behaviour. */
  readonly handlers: Handlers = {...defaultHandlers};
  /** While set, every request fails before it reaches a handler. */
  failure: keyof typeof failureCodes | null = null;
  private readonly requestLog: {endpoint: Endpoint; request: unknown}[] = [];

  readonly adapter: AxiosAdapter = async config => {
    if (this.failure) {
      throw new AxiosError(this.failure, failureCodes[this.failure], config);
    }
    try {
      return createResponse(config, 200, await this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) {
        throw error;
      }
      const {status, code, message, fieldErrors} = error;
      const response = createResponse(config, status, {
        code,
        message,
        fieldErrors,
      });
      throw new AxiosError(message, undefined, config, undefined, response);
    }
  };

  listRequests<E extends Endpoint>(endpoint: E): ApiRequest<E>[] {
    return this.requestLog
      .filter(entry => entry.endpoint === endpoint)
      .map(entry => entry.request as ApiRequest<E>);
  }

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    // Sorting puts a literal path segment before a `{parameter}` in the same position.
    for (const endpoint of Object.keys(this.handlers).sort() as Endpoint[]) {
      const match = new RegExp(
        `^${endpoint.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
      ).exec(requestLine);
      if (match) {
        const request = {
          path: {...match.groups},
          query: config.params ?? {},
          body:
            typeof config.data === 'string'
              ? JSON.parse(config.data)
              : config.data,
          token: config.headers
            .get('Authorization')
            ?.toString()
            .replace('Bearer ', ''),
        } as ApiRequest<Endpoint>;
        this.requestLog.push({endpoint, request});
        return (this.handlers[endpoint] as Handler<Endpoint>)(
          request,
          this.state,
        );
      }
    }
    throw new Error(`InMemoryApi has no handler for ${requestLine}`);
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
) {
  const data = body instanceof ArrayBuffer ? body : JSON.stringify(body);
  return {config, status, statusText: '', headers: {}, data};
}
