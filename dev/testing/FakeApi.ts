import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, NETWORK_ERROR_CODE } from '@/api/ApiError';
import type { HttpMethod, RequestOf, ResponseOf, RouteOf } from '@/api/types';

type Handler<Request, Response> = (request: Request) => Response | Promise<Response>;

interface RegisteredRoute {
  method: HttpMethod;
  pattern: RegExp;
  handler: Handler<object, unknown>;
}

/** Throw from a handler to answer with an error response. */
export function createApiError(status: number, code: string, fields?: Record<string, string>) {
  return new ApiError(status, { code, message: code, fields });
}

/** Throw from a handler to drop the connection. */
export function createNetworkError() {
  return new ApiError(null, { code: NETWORK_ERROR_CODE, message: 'Network Error' });
}

/** An in-memory axios adapter whose routes are typed from the OpenAPI file. */
export class FakeApi {
  private readonly routes: RegisteredRoute[] = [];

  /** Registers `handler` over any earlier one, and returns it as a spy. Other routes are unreachable. */
  on<Method extends HttpMethod, Route extends RouteOf<Method>>(
    method: Method,
    route: Route,
    handler: Handler<Required<RequestOf<Method, Route>>, ResponseOf<Method, Route>>,
  ) {
    const spy = jest.fn(handler);
    const pattern = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler: spy as jest.Mock });
    return spy;
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const { url = '', params, data } = config;
    const route = this.routes.find(
      ({ method, pattern }) => method === config.method && pattern.test(url),
    );
    const createResponse = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: body,
    });
    try {
      if (!route) throw createNetworkError();
      const path = { ...route.pattern.exec(url)?.groups };
      const body = typeof data === 'string' ? JSON.parse(data) : data;
      return createResponse(200, await route.handler({ path, query: params ?? {}, body }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      const response = status ? createResponse(status, { code, message, fields }) : undefined;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
  };
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
