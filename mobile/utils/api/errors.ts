import type { ErrorBody } from '@flower/domain/api';
import { describeProblem, Refusal } from '@flower/domain/problems';
import { currentLanguage, i18n } from '@/utils/format/i18n';

/** A failed call: the server's refusal, worded in the app's language, or `unreachable` with status 0. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly status: number;

  constructor({ code, message, fields = {} }: ErrorBody, status: number) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

/** A failure on the device whose message is written for the user. */
export class DeviceError extends Error {}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isUnreachable(error: unknown): boolean {
  return hasCode(error, 'unreachable');
}

/** What to tell the user about anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof Refusal) return describeProblem(error.code, currentLanguage(), error.detail.params);
  return error instanceof ApiError || error instanceof DeviceError ? error.message : i18n.t('unexpected');
}
