import { type AxiosError, type AxiosInstance, create, isCancel } from 'axios';
import { z } from 'zod';

import { ServiceError } from '../ServiceError';
import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

export const REQUEST_TIMEOUT_MS = 30_000;

export interface RequestOptions {
  token: string;
  signal?: AbortSignal;
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() }) satisfies z.ZodType<
  ApiSchemas['ErrorResponse']
>;

function convertToServiceError(error: AxiosError): ServiceError {
  const { config, response } = error;
  if (isCancel(error)) {
    const { reason } = config?.signal as AbortSignal;
    return new ServiceError(reason?.name === 'TimeoutError' ? 'timeout' : 'cancelled');
  }
  if (!response) return new ServiceError('unreachable');
  const body = errorBodySchema.safeParse(response.data);
  return body.success
    ? new ServiceError(body.data.code, body.data.message)
    : new ServiceError('invalid_response', `HTTP ${response.status} response has no error code`);
}

/** Creates an HTTP client whose requests reject with `ServiceError`, after `timeoutMs` at most. */
export function createApiClient(apiUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): AxiosInstance {
  const client = create({ baseURL: apiUrl });
  // On iOS, axios's own `timeout` limits only the idle time, so a slow transfer would outlast it.
  client.interceptors.request.use((config) => {
    const signals = [AbortSignal.timeout(timeoutMs)];
    if (config.signal) signals.push(config.signal as AbortSignal);
    config.signal = AbortSignal.any(signals);
    return config;
  });
  client.interceptors.response.use(undefined, (error: AxiosError) =>
    Promise.reject(convertToServiceError(error)),
  );
  return client;
}

export function createRequestConfig({ token, signal }: RequestOptions): {
  headers: Record<string, string>;
  signal?: AbortSignal;
} {
  return { headers: { Authorization: `Bearer ${token}` }, signal };
}

export function parseResponseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new ServiceError('invalid_response', z.prettifyError(result.error));
  return result.data;
}
