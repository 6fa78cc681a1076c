import { epochMs, formatAgo, MINUTE_MS } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { useNow } from '../../store';
import { Text } from '../../ui';

/** "5 dakika önce", kept current. */
export function Age({ since }: { since: string }): ReactNode {
  // What was made after the last tick must not read as still to come.
  const now = Math.max(useNow(MINUTE_MS), epochMs(since));
  return <Text variant="small">{formatAgo(since, now, useLanguage())}</Text>;
}
