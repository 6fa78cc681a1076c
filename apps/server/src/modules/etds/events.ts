import { defineEvent, type Tx } from '../../services';

export const queueChanged = defineEvent<null>('etdsQueueChanged');

/** Tells the carrier's apps, and starts on whatever has become due. */
export function announce(tx: Tx, carrierId: string): Promise<void> {
  tx.changed({ userId: carrierId }, 'etds');
  return tx.emit(queueChanged, null);
}
