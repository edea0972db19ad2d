import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { ApiConfig } from '../platform/appConfig';
import type { ErrorBody, ErrorCode } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient({ baseUrl, adapter }: ApiConfig): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Rejects a body that is not JSON, so a proxy's HTML page never counts as an acknowledgement.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

/** Returns the `code` of the server's error response, or `undefined` for any other failure. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<ErrorBody | null>(error) ? error.response?.data?.code : undefined;
}
