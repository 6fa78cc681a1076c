import { laneLabel, type Load } from '@freight-match/core';
import Package from 'lucide-react-native/icons/package';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, IconTile, Row, Stack, Text } from '../../../ui';
import { termsOfLoad } from './search-form';
import { askedName } from './Shortcuts';

/** Stands in for the search's fields while the search is for a load. */
export function ForLoad({
  load,
  onLeave,
}: {
  load: Load | undefined;
  onLeave: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="inset" padding="md" testID="searched-load">
      <Row gap="md">
        <IconTile icon={Package} />
        <Stack gap="none" grow>
          <Text variant="overline">{t('availability.find.forLoad')}</Text>
          {load && <Text variant="cardTitle">{laneLabel(load.origin, load.destination)}</Text>}
          {load && <Text variant="caption">{askedName(termsOfLoad(load))}</Text>}
        </Stack>
        <IconButton
          icon={X}
          label={t('availability.find.leaveLoad')}
          testID="leave-load"
          onPress={onLeave}
        />
      </Row>
    </Card>
  );
}
