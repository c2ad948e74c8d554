import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, FieldError } from '@/lib/api/generated';
import { configureApiClient, httpClient } from '@/lib/api/http-client';

export const API_URL = 'http://api.test';

export interface FakeRequest {
  route: string;
  query: Record<string, string>;
  body: any;
  authorization?: string;
}

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
    readonly headers: Record<string, string | undefined> = {},
  ) {}
}

export function createErrorResponse(status: number, code: ErrorCode, fieldErrors?: FieldError[]) {
  return new FakeResponse(status, { code, message: code, field_errors: fieldErrors });
}

export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function failWithTimeout(): never {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

export function neverRespond() {
  return new Promise(() => {});
}

/** Answers the app's real axios instance. A route without a handler gets a 503. */
class FakeApi {
  requests: FakeRequest[] = [];
  isOffline = false;
  private handlers = new Map<string, unknown>();

  /** `route` is such as `GET /me`. `reply` is a body, a FakeResponse or a function of the request. */
  setRoute(route: string, reply: object | ((request: FakeRequest) => unknown)) {
    this.handlers.set(route, reply);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  reset() {
    this.requests = [];
    this.isOffline = false;
    this.handlers.clear();
    configureApiClient(API_URL);
    httpClient.defaults.adapter = (config) => this.handleRequest(config);
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    if (this.isOffline) failWithNetworkError();
    const url = new URL(config.url!);
    const request = {
      route: `${config.method!.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization as string | undefined,
    };
    this.requests.push(request);

    const handler =
      this.handlers.get(request.route) ?? createErrorResponse(503, 'service_unavailable');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    const { status, data, headers } =
      reply instanceof FakeResponse ? reply : new FakeResponse(200, reply);
    const response = {
      status,
      statusText: '',
      data,
      config,
      headers: { 'x-server-time': new Date().toISOString(), ...headers },
    };
    if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, null, response);
    return response;
  }
}

export const fakeApi = new FakeApi();
