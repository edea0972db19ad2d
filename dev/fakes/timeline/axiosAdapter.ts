import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FakeRequest, FakeResponse } from './protocol';

const UUID_PATTERN = /[0-9a-f-]{36}/;

function parseRequest(config: InternalAxiosRequestConfig<unknown>): FakeRequest {
  const { method = 'get', url = '', headers, data } = config;
  const parameters = config.params as { cursor: string | null } | undefined;
  const authorization = headers.get('Authorization');
  const requestSequence = headers.get('Request-Sequence');
  return {
    route: `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`,
    postId: UUID_PATTERN.exec(url)?.[0] ?? '',
    cursor: parameters?.cursor ?? null,
    authToken: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
    requestSequence: requestSequence ? Number(requestSequence) : null,
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

export function createAxiosAdapter(
  sendRequest: (request: FakeRequest) => Promise<FakeResponse>,
): AxiosAdapter {
  return async (config) => {
    const { status, body = '' } = await sendRequest(parseRequest(config));
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, data, config };
    if (status < 400) return response;
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  };
}
