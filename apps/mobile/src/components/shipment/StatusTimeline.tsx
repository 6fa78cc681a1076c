import { formatMoment, type Shipment } from '@freight-match/core';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import { useLanguage } from '../../i18n';
import { colors, mapSizes, radius, space, stroke } from '../../theme';
import { Card, Icon, Row, Stack, Text } from '../../ui';

interface Stage {
  name: 'assigned' | 'loaded' | 'started' | 'delivered' | 'deliveredWithoutCode' | 'cancelled';
  /** Null while it is still to come. */
  at: string | null;
}

function stagesOf(shipment: Shipment): Stage[] {
  const { createdAt, loadedAt, startedAt, deliveredAt, cancelledAt } = shipment;
  const stages: Stage[] = [
    { name: 'assigned', at: createdAt },
    { name: 'loaded', at: loadedAt },
    { name: 'started', at: startedAt },
    { name: shipment.deliveredWithoutCode ? 'deliveredWithoutCode' : 'delivered', at: deliveredAt },
  ];
  if (cancelledAt) stages.push({ name: 'cancelled', at: cancelledAt });
  return deliveredAt || cancelledAt ? stages.filter(({ at }) => at) : stages;
}

function StageMark({ name, at }: Stage): ReactNode {
  const isCancelled = name === 'cancelled';
  const fill = isCancelled ? colors.pressed : at ? colors.successTint : colors.soft;
  return (
    <Stack align="center" justify="center" style={[styles.mark, { backgroundColor: fill }]}>
      {at && (
        <Icon icon={isCancelled ? X : Check} size="small" color={isCancelled ? 'ink' : 'success'} />
      )}
    </Stack>
  );
}

export function StatusTimeline({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // The library keeps the first renderers that it is given, so all that changes goes in the rows.
  const rows = stagesOf(shipment).map((stage, index, stages) => ({
    ...stage,
    title: t(`shipments.timeline.${stage.name}`),
    time: stage.at ? formatMoment(stage.at, language) : t('shipments.timeline.pending'),
    lineColor: stages[index + 1]?.at ? colors.success : colors.outline,
    eventContainerStyle: { paddingBottom: index < stages.length - 1 ? space.lg : 0 },
  }));
  type StageRow = (typeof rows)[number];

  return (
    <Card testID="timeline">
      <Text variant="overline" heading={2}>
        {t('shipments.timeline.title')}
      </Text>
      <Timeline
        data={rows}
        isUsingFlatlist={false}
        showTime={false}
        lineWidth={stroke.thick}
        style={styles.asTallAsItsRows}
        rowContainerStyle={styles.asTallAsItsRows}
        eventContainerStyle={styles.event}
        eventDetailStyle={styles.detail}
        renderCircle={(row: StageRow) => <StageMark {...row} />}
        renderDetail={({ name, at, title, time }: StageRow) => (
          <Row justify="between" style={styles.words} testID={`timeline-${name}`}>
            <Text variant={at ? 'strong' : 'body'} color={at ? 'ink' : 'secondary'}>
              {title}
            </Text>
            <Text variant="caption" align="right">
              {time}
            </Text>
          </Row>
        )}
      />
    </Card>
  );
}

const side = mapSizes.timelineDot;

const styles = StyleSheet.create({
  // The library's `flex: 1` collapses to no height inside a scrolling page.
  asTallAsItsRows: { flex: undefined, flexGrow: 0, flexBasis: 'auto' },
  event: { marginLeft: (side - stroke.thick) / 2, paddingLeft: side / 2 + space.md },
  detail: { paddingTop: 0, paddingBottom: 0 },
  words: { minHeight: side },
  mark: { position: 'absolute', left: 0, width: side, height: side, borderRadius: radius.round },
});
