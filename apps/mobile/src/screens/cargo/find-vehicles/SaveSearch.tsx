import { savedSearchRoutes, searchTerms, type SearchTerms } from '@freight-match/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useOnline, useQuery } from '../../../store';
import { Chip, toast } from '../../../ui';

// Parsing puts the fields in one order.
const fingerprint = (terms: SearchTerms): string => JSON.stringify(searchTerms.parse(terms));

/** Saves the search that is shown, or deletes it when it is saved. */
export function SaveSearch({
  terms,
  isTyping,
}: {
  terms: SearchTerms;
  isTyping: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const save = useAction(savedSearchRoutes.save);
  const remove = useAction(savedSearchRoutes.remove);
  const saved = useQuery(savedSearchRoutes.list, {}).data?.items.find(
    (search) => fingerprint(search.terms) === fingerprint(terms),
  );

  async function toggle(): Promise<void> {
    if (saved) await remove.run({ params: { id: saved.id } });
    else if ((await save.run({ body: terms })).ok)
      toast.success(t('availability.saved.done'), { text: t('availability.saved.doneText') });
  }

  return (
    <Chip
      icon={saved ? BellRing : BellPlus}
      label={t(saved ? 'availability.saved.isSaved' : 'availability.saved.save')}
      testID="save-search"
      selected={saved !== undefined}
      disabled={!online || isTyping || save.isBusy || remove.isBusy}
      onPress={() => void toggle()}
    />
  );
}
