import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '@/lib/i18n';

import type { ErrorCode, ErrorResponse, FieldError } from './generated';

/** The server's error codes, and the failures that have no response from it. */
export type FailureCode = ErrorCode | 'network' | 'timeout' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly status?: number,
    readonly fieldErrors: FieldError[] = [],
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorResponse> | null>(error))
    return new ApiError('unknown', String(error));
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network', error.message);
  }
  const { data, status, headers } = error.response;
  return new ApiError(
    data?.code ?? 'unknown',
    data?.message ?? error.message,
    status,
    data?.field_errors ?? [],
    Number(headers['retry-after']) || undefined,
  );
}

export function hasErrorCode(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Only a 4xx proves that the request changed nothing on the server. */
export function isRefusal(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== undefined && status >= 400 && status < 500;
}

/** Turns any error into text for the user. A code from a newer server gets the generic text. */
export function getErrorMessage(error: unknown): string {
  return i18n.t([`errors.${toApiError(error).code}`, 'errors.unknown']);
}
