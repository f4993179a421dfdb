import {
  refusalBody,
  type RefusalBody,
  type RefusalCode,
} from '@mendshift/contract/core';
import { isAxiosError } from 'axios';
import { i18n } from '@/locales';

/** Why a request failed, with a `message` that is ready to show. */
export interface ApiError extends Omit<RefusalBody, 'code'> {
  code: RefusalCode | 'offline';
  /** 0 when no answer came. */
  status: number;
}

/** Reads whatever a request threw or a hook reported. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error))
    return isApiError(error) ? error : serverError(500);
  if (!error.response)
    return { status: 0, code: 'offline', message: i18n.t('common.offline') };

  const { status, data } = error.response;
  const refusal = refusalBody.safeParse(data);
  return refusal.success ? { ...refusal.data, status } : serverError(status);
}

export function isOffline(error: unknown): boolean {
  return toApiError(error).code === 'offline';
}

function isApiError(error: unknown): error is ApiError {
  return (
    error instanceof Object &&
    'status' in error &&
    'code' in error &&
    'message' in error
  );
}

function serverError(status: number): ApiError {
  return {
    status,
    code: 'server_error',
    message: i18n.t('refusals.server_error'),
  };
}
