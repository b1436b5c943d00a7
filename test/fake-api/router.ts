import {hasRole} from '@/entities/session/model/roles';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Schemas,
} from '@/shared/api/types';

import type {FakeDatabase} from './database';

/** Thrown by a handler to answer with `{error, code}`. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export interface FakeRequest {
  method: string;
  url: string;
  query: unknown;
  body: unknown;
  token: string | undefined;
  organizationId: string | undefined;
}

/** Who calls. A field is set only where the route's access rule requires it. */
export interface Caller {
  token: string;
  user: Schemas['User'];
  organization: Schemas['Organization'];
  role: Schemas['Role'];
}

type AccessRule = 'public' | 'signed_in' | Schemas['Role'];

type Handler<Op> = (
  request: Caller & {
    path: PathParameters<Op>;
    query: QueryParameters<Op>;
    body: RequestBody<Op>;
  },
) => ResponseBody<Op>;

interface Route {
  method: string;
  pattern: RegExp;
  rule: AccessRule;
  handler: (request: never) => unknown;
}

export interface Router {
  database: FakeDatabase;
  addRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    template: Path,
    rule: AccessRule,
    handler: Handler<Operation<Method, Path>>,
  ): void;
  dispatch(request: FakeRequest): {status: number; data: unknown};
}

export function createRouter(database: FakeDatabase): Router {
  const routes: Route[] = [];

  function authorize(
    {token, organizationId}: FakeRequest,
    rule: AccessRule,
  ): Partial<Caller> {
    if (rule === 'public') {
      return {};
    }
    const userId = database.userIdsByToken.get(token ?? '');
    const user = database.users.find(({id}) => id === userId);
    if (!user) {
      throw new Refusal(401, 'unauthorized', 'Sign in to continue.');
    }
    if (rule === 'signed_in') {
      return {token, user};
    }
    const membership = database.memberships.find(
      candidate =>
        candidate.userId === user.id &&
        candidate.organizationId === organizationId,
    );
    if (!membership) {
      throw new Refusal(
        403,
        'membership_removed',
        'You are not a member of this organization.',
      );
    }
    if (!hasRole(membership.role, rule)) {
      throw new Refusal(403, 'forbidden', 'Your role does not allow this.');
    }
    const organization = database.organizations.find(
      ({id}) => id === organizationId,
    );
    return {token, user, organization, role: membership.role};
  }

  return {
    database,
    addRoute(method, template, rule, handler) {
      const pattern = new RegExp(
        `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
      );
      routes.push({method, pattern, rule, handler});
    },
    dispatch(request) {
      const route = routes.find(
        ({method, pattern}) =>
          method === request.method && pattern.test(request.url),
      );
      try {
        if (!route) {
          throw new Refusal(
            404,
            'not_found',
            `The fake API has no route ${request.method} ${request.url}`,
          );
        }
        const path = route.pattern.exec(request.url)?.groups;
        const data = route.handler({
          ...request,
          ...authorize(request, route.rule),
          path,
        } as never);
        return {status: data === undefined ? 204 : 200, data};
      } catch (error) {
        if (error instanceof Refusal) {
          return {
            status: error.status,
            data: {error: error.message, code: error.code},
          };
        }
        throw error;
      }
    },
  };
}
