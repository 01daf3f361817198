import { createApiClient, createHttp, type ApiClient } from '@ambufleet/core/api/client';
import type { User } from '@ambufleet/core/api/users';

export interface RawAnswer {
  status: number;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface Client {
  /** Typed calls, which throw ApiError. */
  api: ApiClient;
  /** Any request, well-formed or not. It never throws for a status. */
  send(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<RawAnswer>;
}

export interface Member extends Client {
  user: User;
  token: string;
}

export function connect(url: string, token?: string): Client {
  const http = createHttp(url);
  http.defaults.proxy = false;
  http.defaults.timeout = 0;
  if (token) http.defaults.headers.common.Authorization = `Bearer ${token}`;
  return {
    api: createApiClient(http),
    async send(method, path, data, headers) {
      const answer = await http.request<unknown>({ method, url: path, data, headers, validateStatus: null });
      return { status: answer.status, headers: answer.headers, body: answer.data };
    },
  };
}
