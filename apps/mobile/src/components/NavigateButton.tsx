import { pointText } from '@freight-match/core';
import { setStringAsync } from 'expo-clipboard';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDirections, type Destination } from '../platform/directions';
import { Button, toast } from '../ui';

/** Hands a stop to the phone's navigation app. */
export function NavigateButton({ to, title }: { to: Destination; title: string }): ReactNode {
  const { t } = useTranslation();

  async function handOver(): Promise<void> {
    if (await openDirections(to)) return;
    await setStringAsync(pointText(to));
    toast.info(t('places.directions.copied'), { text: pointText(to) });
  }

  return (
    <Button variant="soft" icon={Navigation} label={title} testID="navigate" onPress={handOver} />
  );
}
