import { RefusedError, UnreachableError, type ErrorDetail } from '@freight-match/core';
import { i18n } from '../i18n/language';

/** Why a call failed, as plain data with a message for the user. */
export interface Failure extends Partial<ErrorDetail> {
  kind: 'refused' | UnreachableError['reason'];
  message: string;
  status?: number;
}

export type Outcome<Data> = { ok: true; data: Data } | { ok: false; error: Failure };

export function failureOf(error: unknown): Failure {
  if (error instanceof RefusedError)
    return { kind: 'refused', status: error.status, ...error.detail };
  const kind = error instanceof UnreachableError ? error.reason : 'network';
  return { kind, message: i18n.t(`common.failure.${kind}`) };
}

/** Whether the server considered the call and said no, as opposed to failing or staying silent. */
export const isFinal = ({ status }: Failure): boolean => status !== undefined && status < 500;
