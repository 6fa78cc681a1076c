import { addDays, dayOf, formatDay, MINUTE_MS } from '@freight-match/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { useNow } from '../../store';
import type { Option } from '../../ui';

/** Today, tomorrow and the day after, on which most loads are picked up. */
export function useNearDays(): Option<string>[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = dayOf(useNow(MINUTE_MS));
  const third = addDays(today, 2);
  return [
    { value: today, label: t('loads.post.size.today') },
    { value: addDays(today, 1), label: t('loads.post.size.tomorrow') },
    { value: third, label: formatDay(third, language) },
  ];
}
