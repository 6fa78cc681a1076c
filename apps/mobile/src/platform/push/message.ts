import type { NotificationSubject } from '@freight-match/core';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The records that it is about, which come back with a tap. */
  subject: NotificationSubject & { type?: string };
}

export type TapListener = (message: Pick<PushMessage, 'id' | 'subject'>) => void;

/** What a platform provides to show messages. */
export interface Notifier {
  /** Asks for permission where one is needed, and says whether messages can be shown. */
  prepare: () => Promise<boolean>;
  show: (message: PushMessage) => Promise<void>;
  /** Returns the function that stops listening. */
  onTap: (listener: TapListener) => () => void;
}
