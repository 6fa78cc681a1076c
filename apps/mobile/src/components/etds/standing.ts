import type { EtdsReport } from '@freight-match/core';
import type { NoticeTone } from '../../theme';

export const standingTones = {
  onItsWay: 'info',
  delayed: 'warning',
  rejected: 'danger',
  failed: 'danger',
  filed: 'success',
  filedAsTest: 'warning',
  changeOnItsWay: 'info',
  changeDelayed: 'warning',
  changeRejected: 'danger',
  changeFailed: 'danger',
  cancelling: 'info',
  cancelRefused: 'danger',
  cancelFailed: 'danger',
  cancelled: 'info',
  recordStands: 'warning',
  filedByHand: 'info',
  copyCancelling: 'info',
  copyStands: 'warning',
} as const satisfies Record<string, NoticeTone>;
export type Standing = keyof typeof standingTones;

type Facts = Pick<
  EtdsReport,
  'status' | 'reference' | 'test' | 'error' | 'blockedBy' | 'cancellation'
>;

/** What a report's state means for the carrier. Only `filed` says that they have complied. */
export function standingOf(report: Facts): Standing {
  const { status, reference, error, cancellation } = report;
  if (status === 'cancelled') return cancellation?.filedByHand ? 'filedByHand' : 'cancelled';
  if (cancellation) {
    if (status === 'failed') return 'cancelFailed';
    if (status === 'rejected') return cancellation.filedByHand ? 'copyStands' : 'recordStands';
    return cancellation.filedByHand ? 'copyCancelling' : 'cancelling';
  }
  if (status === 'accepted' && error) return 'cancelRefused';
  if (status === 'accepted') return report.test ? 'filedAsTest' : 'filed';
  if (status === 'rejected') return reference ? 'changeRejected' : 'rejected';
  if (status === 'failed') return reference ? 'changeFailed' : 'failed';
  if (error ?? report.blockedBy) return reference ? 'changeDelayed' : 'delayed';
  return reference ? 'changeOnItsWay' : 'onItsWay';
}

/** Its chip and reference then say all that there is to say. */
export const isPlainlyAccepted = ({ status, error }: Facts): boolean =>
  status === 'accepted' && !error;
