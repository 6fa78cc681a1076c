import type { NotificationType } from '@freight-match/core';
import { toast } from '../../ui';
import type { Notifier, TapListener } from './message';

/** Trouble with a report must not look like ordinary news. */
const failures: NotificationType[] = [
  'report_delayed',
  'report_rejected',
  'report_failed',
  'etds_account',
];

let listening: TapListener | undefined;

export const notifier: Notifier = {
  prepare: () => Promise.resolve(true),

  show(message) {
    const isFailure = failures.some((type) => type === message.subject.type);
    const show = isFailure ? toast.error : toast.info;
    show(message.title, { text: message.body, onPress: () => listening?.(message) });
    return Promise.resolve();
  },

  onTap(listener) {
    listening = listener;
    return () => {
      listening = undefined;
    };
  },
};
