import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import {createDatabase} from './database';
import {createRouter, type FakeRequest} from './router';
import {addAccountRoutes} from './routes/accounts';
import {addBuildingRoutes} from './routes/buildings';
import {addContributionRoutes} from './routes/contributions';
import {addOrganizationRoutes} from './routes/organization';
import {addStopListRoutes} from './routes/stopLists';

interface FakeResponse {
  status: number;
  data: unknown;
}

/** May answer, fail or delay a request. `dispatch` runs its route. */
type Interceptor = (
  request: FakeRequest,
  dispatch: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** The API's routes in memory, behind an axios adapter. */
export class FakeApi {
  readonly database = createDatabase();
  private readonly router = createRouter(this.database);
  readonly stopLists = addStopListRoutes(this.router);
  readonly contributions = addContributionRoutes(this.router);
  readonly organization = addOrganizationRoutes(this.router);

  /** Every request that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs = 0;
  private interceptors: {pattern: RegExp; interceptor: Interceptor}[] = [];

  constructor() {
    addAccountRoutes(this.router);
    addBuildingRoutes(this.router);
  }

  /** `pattern` is tested against "get /buildings/search". Returns a function that undoes it. */
  intercept(pattern: RegExp, interceptor: Interceptor): () => void {
    const entry = {pattern, interceptor};
    this.interceptors.unshift(entry);
    return () => {
      this.interceptors = this.interceptors.filter(other => other !== entry);
    };
  }

  findRequests(pattern: RegExp): FakeRequest[] {
    return this.requests.filter(({method, url}) =>
      pattern.test(`${method} ${url}`),
    );
  }

  async send(
    request: Omit<FakeRequest, 'token' | 'organizationId'>,
    headers: Record<string, unknown>,
  ): Promise<FakeResponse> {
    if (!this.isReachable) {
      throw createNetworkError();
    }
    const fullRequest: FakeRequest = {
      ...request,
      token: (headers.Authorization as string | undefined)?.replace(
        'Bearer ',
        '',
      ),
      organizationId: headers['X-Organization-Id'] as string | undefined,
    };
    this.requests.push(fullRequest);
    const dispatch = (): FakeResponse => this.router.dispatch(fullRequest);
    const match = this.interceptors.find(({pattern}) =>
      pattern.test(`${request.method} ${request.url}`),
    );
    return match ? match.interceptor(fullRequest, dispatch) : dispatch();
  }

  readonly axiosAdapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    const {status, data} = await this.send(
      {
        method: config.method ?? 'get',
        url: config.url ?? '',
        query: config.params ?? {},
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
      },
      config.headers,
    );
    return {
      status,
      statusText: '',
      config,
      data: typeof data === 'string' ? data : JSON.stringify(data),
      headers: {date: new Date(Date.now() + this.clockOffsetMs).toUTCString()},
    };
  };
}
