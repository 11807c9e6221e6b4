import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { DeviceServices } from '../platform/deviceServices';
import { ApiError } from './apiError';
import type { ErrorCode } from './types';

/** Resolves to the response body, and rejects with an ApiError. */
export type RequestSender = <Body>(config: AxiosRequestConfig) => Promise<Body>;

const DEFAULT_TIMEOUT_MS = 15_000;

interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: Record<string, string> | null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function parseErrorBody({ data, config }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function toApiError(error: unknown): unknown {
  if (axios.isCancel(error)) return new ApiError('cancelled', 'The request was aborted');
  if (!axios.isAxiosError(error)) return error;
  const { response } = error;
  if (!response) {
    const isTimeout = error.code === axios.AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  const body = parseErrorBody(response);
  return isErrorBody(body)
    ? new ApiError(body.code, body.message, response.status, body.fields ?? {})
    : new ApiError('unexpected_response', error.message, response.status);
}

export function createRequestSender({
  apiUrl,
  transport,
}: Pick<DeviceServices, 'apiUrl' | 'transport'>): RequestSender {
  const http = axios.create({
    baseURL: apiUrl,
    // Keeps the bearer token on our own host, whatever URL a response contains.
    allowAbsoluteUrls: false,
    adapter: transport.httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async (config) => {
    const response = await http.request(config).catch((error: unknown) => {
      throw toApiError(error);
    });
    // axios leaves a body that is not JSON as text; no operation of the API returns text.
    if (typeof response.data === 'string' && response.data !== '') {
      throw new ApiError('unexpected_response', `${config.url} is not JSON`, response.status);
    }
    return response.data;
  };
}
