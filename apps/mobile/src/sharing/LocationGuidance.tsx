import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { locator, type LocationAccess } from '../platform/location';
import { Button, Notice } from '../ui';

type Obstacle = Exclude<LocationAccess, 'granted'>;

function stepsFor(obstacle: Obstacle): 'browser' | 'switch' | 'ios' | 'android' {
  if (Platform.OS === 'web') return 'browser';
  if (obstacle === 'switchedOff') return 'switch';
  return Platform.OS === 'ios' ? 'ios' : 'android';
}

/** Says what keeps the location from being shared, and how to put it right on this device. */
export function LocationGuidance({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { t } = useTranslation();
  const steps = stepsFor(obstacle);
  return (
    <Notice
      tone="danger"
      testID="location-guidance"
      title={t(`tracking.obstacle.${obstacle}`)}
      text={`${t('tracking.needed')} ${t(`tracking.steps.${steps}`)}`}
    >
      {locator.openSettings && (
        <Button
          compact
          variant="second"
          icon={Settings}
          label={t('tracking.openSettings')}
          testID="open-settings"
          onPress={locator.openSettings}
        />
      )}
    </Notice>
  );
}
