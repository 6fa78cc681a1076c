import { SECOND_MS } from '@freight-match/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReadOptions } from '../../store';

const STATUS_POLL_MS = 5 * SECOND_MS;

/** Keeps a report's status fresh while its screen is the one in sight. */
export const useStatusPoll = (): ReadOptions => ({ pollMs: useIsFocused() ? STATUS_POLL_MS : 0 });
