import type { CodeEntry } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FullModal,
  Menu,
  MenuItem,
  Pending,
  Search,
  Text,
  useLayout,
  type Request,
} from '../../ui';
import { hasWords } from './matching';

/** Keeps a fleet's hundreds of customers quick on a cheap phone. */
const MOST_ROWS = 60;

export interface ListEntry extends CodeEntry {
  caption?: string | undefined;
}

interface ListPickerProps<Entry> {
  title: string;
  entries: readonly Entry[] | undefined;
  /** The request that brings the entries, if one does. */
  query?: Request | undefined;
  onChoose: (entry: Entry) => void;
  onClose: () => void;
}

export function ListPicker<Entry extends ListEntry>(props: ListPickerProps<Entry>): ReactNode {
  const { title, entries, query, onChoose, onClose } = props;
  const { t } = useTranslation();
  const { wide } = useLayout();
  const [search, setSearch] = useState('');
  const matches = entries?.filter(({ name, caption = '' }) =>
    hasWords(`${name} ${caption}`, search),
  );

  function choose(entry: Entry | undefined): void {
    if (!entry) return;
    onClose();
    onChoose(entry);
  }

  return (
    <FullModal
      open
      title={title}
      testID="list-picker"
      onClose={onClose}
      pinned={
        <Search
          // On a phone the keyboard would cover a list that is often short enough to read.
          autoFocus={wide}
          label={t('reportForm.search')}
          testID="list-search"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => choose(matches?.[0])}
        />
      }
    >
      {!matches && query && <Pending query={query} />}
      {matches?.length === 0 && <Text color="secondary">{t('reportForm.noMatch')}</Text>}
      {matches && matches.length > 0 && (
        <Menu>
          {matches.slice(0, MOST_ROWS).map((entry, at) => (
            <MenuItem
              key={entry.id}
              label={entry.name}
              caption={entry.caption}
              testID={`list-entry-${at}`}
              onPress={() => choose(entry)}
            />
          ))}
        </Menu>
      )}
      {matches && matches.length > MOST_ROWS && (
        <Text variant="caption">{t('reportForm.searchForMore')}</Text>
      )}
    </FullModal>
  );
}
