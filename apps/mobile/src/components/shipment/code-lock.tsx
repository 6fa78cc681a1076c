import {
  CODE_TRIES,
  currentTries,
  epochMs,
  HOUR_MS,
  SECOND_MS,
  type CodeTries,
} from '@freight-match/core';
import dayjs from 'dayjs';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useUser } from '../../store';
import { Notice, Text } from '../../ui';

interface CodeLock {
  triesLeft: number;
  /** "14:59" while entry is locked. */
  timeLeft: string | null;
}

export function useCodeLock(entry: CodeTries): CodeLock {
  const now = useNow(entry.lockedUntil ? SECOND_MS : HOUR_MS);
  const { triesLeft, lockedUntil } = currentTries(entry, now);
  const timeLeft = lockedUntil ? dayjs.utc(epochMs(lockedUntil) - now).format('mm:ss') : null;
  return { triesLeft, timeLeft };
}

export function LockNotice({ timeLeft }: { timeLeft: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Notice
      tone="danger"
      icon={Lock}
      testID="code-locked"
      title={t('shipments.codes.lockedTitle')}
      text={t(`shipments.codes.locked.${role}`, { tries: CODE_TRIES })}
    >
      {/* A timer is not read out at every tick, as the rest of an alert is. */}
      <Text
        role="timer"
        variant="section"
        color="error"
        testID="lock-countdown"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {timeLeft}
      </Text>
    </Notice>
  );
}
