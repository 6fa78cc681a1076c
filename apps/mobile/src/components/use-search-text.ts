import { MAX_NAME_LENGTH } from '@freight-match/core';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 250;

interface SearchText {
  typed: string;
  setTyped: (text: string) => void;
  /** What to ask the server for: the typed text, once typing has paused. */
  sought: string;
}

export function useSearchText(): SearchText {
  const [typed, setTyped] = useState('');
  const [sought] = useDebounce(typed.trim().slice(0, MAX_NAME_LENGTH), TYPING_PAUSE_MS);
  return { typed, setTyped, sought };
}
