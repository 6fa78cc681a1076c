import { defineEvent } from '../../services';
import type { LoadRow } from './rows';

export const loadPosted = defineEvent<{ load: LoadRow }>('loadPosted');

/** It is no longer open: its status says whether it was assigned, cancelled or has expired. */
export const loadClosed = defineEvent<{ load: LoadRow }>('loadClosed');

/** Its carrier cancelled while the pickup window was still open. */
export const loadReopened = defineEvent<{ load: LoadRow }>('loadReopened');
