/** Request and response types of each route, derived from the generated OpenAPI schema. */
import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type RouteOf<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends { responses: unknown } ? Route : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Route extends keyof paths> = NonNullable<
  paths[Route][Method]
>;

type Json<Body> = { content: { 'application/json': Body } };

type BodyOption<Op> = Op extends { requestBody: Json<infer Body> }
  ? { body: Body }
  : Op extends { requestBody: unknown }
    ? { body: FormData }
    : { body?: never };

export type RequestOf<Method extends HttpMethod, Route extends keyof paths> = Pick<
  Operation<Method, Route>['parameters'],
  'path' | 'query'
> &
  BodyOption<Operation<Method, Route>>;

export type ResponseOf<Method extends HttpMethod, Route extends keyof paths> =
  Operation<Method, Route> extends {
    responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
  }
    ? Body
    : void;

export type QueryOf<Route extends RouteOf<'get'>> = NonNullable<
  Operation<'get', Route>['parameters']['query']
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
