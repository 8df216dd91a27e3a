import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { API_URL } from '@/config/environment';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';
import type { HttpMethod, RequestOf, ResponseOf, RouteOf, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

type TransportOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'headers' | 'onUploadProgress'
>;

export const httpClient = create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Expo's fetch rejects `{ uri }` form parts and reports no upload progress.
  adapter: 'xhr',
  // FastAPI reads a list from repeated keys: type=urban&type=nature.
  paramsSerializer: { indexes: null },
});

function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | undefined>(error)) return error;
  if (!error.response) {
    return new ApiError(null, { code: NETWORK_ERROR_CODE, message: error.message });
  }
  // A proxy's error page has no `code`.
  const { code = 'internal_error', message = error.message, fields } = error.response.data ?? {};
  return new ApiError(error.response.status, { code, message, fields });
}

/** Calls one route of the OpenAPI file. Rejects with `ApiError`, unless it is cancelled. */
export async function callApi<Method extends HttpMethod, Route extends RouteOf<Method>>(
  method: Method,
  route: Route,
  { path, query, body, ...transport }: RequestOf<Method, Route> & TransportOptions,
): Promise<ResponseOf<Method, Route>> {
  const pathValues: Record<string, string | number> = path ?? {};
  const url = route.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(pathValues[name])));
  try {
    const response = await httpClient.request({
      method,
      url,
      params: query,
      data: body,
      ...transport,
    });
    return response.data;
  } catch (error) {
    throw isCancel(error) ? error : convertToApiError(error);
  }
}
