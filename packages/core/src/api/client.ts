import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponseTransformer } from 'axios';
import { inPlainWords } from '../plainWords';
import { SECOND } from '../time';
import type { Answer, Endpoint, Sent } from './endpoint';
import { problem, type Problem } from './fields';

/** `status` is 0 when no answer came. `message` is fit to show, and `problem` is as the server sent it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(inPlainWords(problem));
    this.name = 'ApiError';
  }
}

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  idempotencyKey?: string;
  /** Sent as the body in place of JSON. */
  upload?: { contentType: string; data: unknown };
}

type CallArguments<E extends Endpoint> =
  object extends Sent<E> ? [input?: Sent<E> & CallOptions] : [input: Sent<E> & CallOptions];

export type ApiClient = <E extends Endpoint>(endpoint: E, ...input: CallArguments<E>) => Promise<Answer<E>>;

interface AnyInput extends CallOptions {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/** A call for a file is still refused in JSON. */
const fileOrRefusal: AxiosResponseTransformer = (data: ArrayBuffer, headers) =>
  String(headers['content-type']).startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

export function createHttp(baseURL: string): AxiosInstance {
  return axios.create({ baseURL, timeout: 20 * SECOND, paramsSerializer: { indexes: null } });
}

/** Typed calls over an axios instance, which carries the server's address and the session's token. */
export function createApiClient(http: AxiosInstance): ApiClient {
  return async <E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E>) => {
    const { params, query, body, idempotencyKey, upload, ...transport } = (input ?? {}) as AnyInput;
    try {
      const response = await http.request<Answer<E>>({
        ...transport,
        ...(transport.responseType && { transformResponse: fileOrRefusal }),
        method: endpoint.method,
        url: endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
        params: query,
        data: upload?.data ?? body ?? (endpoint.method === 'GET' ? undefined : {}),
        headers: {
          'Idempotency-Key': idempotencyKey,
          'Content-Type': upload?.contentType ?? 'application/json',
        },
      });
      return response.data;
    } catch (error) {
      throw axios.isAxiosError(error) && !axios.isCancel(error) ? toApiError(error) : error;
    }
  };
}

function toApiError({ response }: { response?: { status: number; data: unknown } }): ApiError {
  if (!response) return new ApiError(0, { code: 'offline', message: 'Cannot reach the server.' });
  return new ApiError(
    response.status,
    problem.safeParse(response.data).data ?? {
      code: 'unexpected_answer',
      message: `The server answered with status ${response.status}.`,
    },
  );
}
