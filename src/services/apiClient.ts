import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosError,
  type AxiosRequestConfig,
} from 'axios';
import {ApiError, type ApiErrorBody} from './ApiError';
import type {
  Endpoint,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from './apiTypes';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientConfig = {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | undefined;
  /** Called when the server no longer accepts `token`. */
  onTokenRejected: (token: string, error: ApiError) => void;
};

type RequestOptions<E extends Endpoint> = {
  path?: PathParameters<E>;
  query?: QueryParameters<E>;
  body?: RequestBody<E>;
  /** Defaults to the signed-in profile's token. */
  token?: string;
} & Pick<AxiosRequestConfig, 'headers' | 'responseType' | 'signal' | 'timeout'>;

let clientConfig: ApiClientConfig;

export function configureApiClient(config: ApiClientConfig): void {
  clientConfig = config;
}

/** Calls `endpoint` and returns the response body. Rejects with an ApiError. */
export async function sendRequest<E extends Endpoint>(
  endpoint: E,
  options: RequestOptions<E> = {},
): Promise<ResponseBody<E>> {
  const {
    path,
    query,
    body,
    token = clientConfig.getToken(),
    ...axiosOptions
  } = options;
  const [method, pathTemplate = ''] = endpoint.split(' ');
  try {
    const response = await axios.request<ResponseBody<E>>({
      adapter: clientConfig.adapter,
      baseURL: clientConfig.baseUrl,
      method,
      url: expandPath(pathTemplate, path),
      params: query,
      data: body,
      timeout: REQUEST_TIMEOUT_MS,
      ...axiosOptions,
      headers: {
        ...axiosOptions.headers,
        Authorization: token && `Bearer ${token}`,
      },
    });
    return response.data;
  } catch (cause) {
    if (!isAxiosError<Partial<ApiErrorBody> | undefined>(cause)) {
      throw cause;
    }
    const error = createApiError(cause);
    if (token && ['unauthorized', 'not_enrolled'].includes(error.code)) {
      clientConfig.onTokenRejected(token, error);
    }
    throw error;
  }
}

function expandPath(template: string, parameters: object = {}): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

function createApiError({
  code,
  message,
  response,
}: AxiosError<Partial<ApiErrorBody> | undefined>): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED';
    return new ApiError(null, {
      code: isTimeout ? 'timeout' : 'network_error',
      message,
    });
  }
  // An error page from a proxy lacks the fields of the API's error shape.
  return new ApiError(response.status, {
    code: response.data?.code ?? 'internal_error',
    message: response.data?.message ?? message,
    fieldErrors: response.data?.fieldErrors,
  });
}
