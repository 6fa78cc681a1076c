import { toast } from '../../ui';
import type { Notifier, TapListener } from './message';

let listening: TapListener | undefined;

export const notifier: Notifier = {
  prepare: () => Promise.resolve(true),

  show(message) {
    toast.info(message.title, { text: message.body, onPress: () => listening?.(message) });
    return Promise.resolve();
  },

  onTap(listener) {
    listening = listener;
    return () => {
      listening = undefined;
    };
  },
};
