import {onlineManager} from '@tanstack/react-query';
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';

import {createRequiredContext} from '../lib/createRequiredContext';
import type {ServerClock} from '../lib/serverClock';
import {ApiError} from './ApiError';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestOptions<Op> extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> {
  path?: PathParameters<Op>;
  query?: QueryParameters<Op>;
  body?: RequestBody<Op>;
}

type Send<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  template: Path,
  options?: RequestOptions<Operation<Method, Path>>,
) => Promise<ResponseBody<Operation<Method, Path>>>;

/** Requests resolve with the response body and reject with an `ApiError`. */
export type ApiClient = {[Method in HttpMethod]: Send<Method>} & {
  baseUrl: string;
  /** The credentials, for requests that do not go through axios. */
  headers: Record<string, string>;
};

interface ApiClientOptions {
  baseUrl: string;
  clock: ServerClock;
  token?: string;
  organizationId?: string;
  onRefusal?: (error: ApiError) => void;
}

function expandTemplate(template: string, values: unknown): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent((values as Record<string, string>)[name] ?? ''),
  );
}

/** A captive portal or a proxy answers too, but not in the API's format. */
function isFromApi({status, data}: AxiosResponse): boolean {
  if (status >= 400) {
    return typeof data?.error === 'string' && typeof data?.code === 'string';
  }
  return status === 204 || (typeof data === 'object' && data !== null);
}

/**
 * Creates a client that is bound to one token and organization for life, so a
 * late request can never go out with another user's credentials.
 */
export function createApiClient({
  baseUrl,
  clock,
  token,
  organizationId,
  onRefusal,
}: ApiClientOptions): ApiClient {
  const headers = {
    ...(token && {Authorization: `Bearer ${token}`}),
    ...(organizationId && {'X-Organization-Id': organizationId}),
  };
  const http = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  function rejectAsUnreachable(): never {
    onlineManager.setOnline(false);
    throw ApiError.createUnreachable();
  }

  http.interceptors.response.use(
    response => {
      if (!isFromApi(response)) {
        rejectAsUnreachable();
      }
      clock.synchronize(Date.parse(response.headers.date));
      onlineManager.setOnline(true);
      if (response.status < 400) {
        return response;
      }
      const {code, error: message} = response.data;
      const error = new ApiError(response.status, code, message);
      onRefusal?.(error);
      throw error;
    },
    error =>
      axios.isCancel(error) ? Promise.reject(error) : rejectAsUnreachable(),
  );

  function createSend<Method extends HttpMethod>(method: Method): Send<Method> {
    return async (template, {path, query, body, ...config} = {}) => {
      const response = await http.request({
        ...config,
        method,
        url: expandTemplate(template, path),
        params: query,
        data: body,
        // Android refuses a multipart body under axios's default content type.
        headers:
          (body as unknown) instanceof FormData
            ? {'Content-Type': 'multipart/form-data'}
            : undefined,
      });
      return response.data;
    };
  }

  return {
    baseUrl,
    headers,
    get: createSend('get'),
    post: createSend('post'),
    put: createSend('put'),
    patch: createSend('patch'),
    delete: createSend('delete'),
  };
}

export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');
