import { i18n } from '../i18n';
import { en } from '../i18n/en';
import type { FieldError } from '../types/api';

type ErrorCode = keyof typeof en.errors;

export interface Failure {
  /** The HTTP status, or null if no response arrived. */
  status: number | null;
  code: string;
}

/** A failure that has a text for users. Every failed API request rejects with one. */
export class AppError extends Error implements Failure {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly fieldErrors: readonly FieldError[] = [],
  ) {
    super(`Failed with code ${code} and status ${status}`);
  }
}

export function getFailure(error: unknown): Failure {
  return error instanceof AppError
    ? { status: error.status, code: error.code }
    : { status: null, code: 'unknown' };
}

/** Returns whether the same request may succeed later. */
export function isTransientFailure({ status }: Failure): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}

function hasErrorText(code: string): code is ErrorCode {
  return code in en.errors;
}

export function getFailureText({ status, code }: Failure): string {
  if (hasErrorText(code)) return i18n.t(`errors.${code}`);
  if (status === 409) return i18n.t('errors.conflict');
  if (status === 422) return i18n.t('errors.validation_failed');
  return i18n.t(status !== null && status >= 500 ? 'errors.server' : 'errors.unknown');
}

export function getErrorText(error: unknown): string {
  return getFailureText(getFailure(error));
}

export function getFieldErrorText({ code }: FieldError): string {
  return i18n.t(hasErrorText(code) ? `errors.${code}` : 'common.form.invalid');
}

/** A rejection handler for a background request whose failure needs no action. */
export function ignoreAppError(error: unknown): void {
  if (!(error instanceof AppError)) throw error;
}
