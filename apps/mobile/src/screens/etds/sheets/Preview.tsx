import {
  formatKg,
  formatNumber,
  formatPlate,
  formatMoment,
  formatWindow,
  testMark,
  townLabel,
  tripVerdict,
  type PreviewedTrip,
  type SheetFault,
  type SheetPreview,
  type TripVerdict,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportStatusChip } from '../../../components/etds/ReportStatusChip';
import { useLanguage } from '../../../i18n';
import {
  Card,
  ChipGroup,
  Figure,
  Grid,
  Link,
  ListCard,
  Notice,
  Row,
  Section,
  Stack,
  StatusChip,
  Tag,
  Text,
} from '../../../ui';

const SHOWN_AT_FIRST = 5;
const ROWS_NAMED = 12;

const rowList = (rows: number[]): string =>
  rows.slice(0, ROWS_NAMED).join(', ') + (rows.length > ROWS_NAMED ? '…' : '');

interface PreviewProps {
  preview: SheetPreview;
  onWorksheet: (name: string) => void;
}

export function Preview({ preview, onWorksheet }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, sheets, counts, faults, ignoredColumns, ignoredRows } = preview;
  const ignored = [
    ignoredColumns.length > 0 && t('sheets.ignoredColumns', { names: ignoredColumns.join(', ') }),
    ignoredRows.length > 0 && t('sheets.ignoredRows', { rows: rowList(ignoredRows) }),
  ].filter(Boolean);
  return (
    <>
      {sheets.length > 1 && (
        <Stack gap="xs">
          <Text variant="caption">{t('sheets.manySheets')}</Text>
          <ChipGroup
            label={t('sheets.worksheet')}
            testID="worksheet"
            options={sheets.map((name, value) => ({ value, label: name }))}
            value={sheets.indexOf(sheet ?? '')}
            onChange={(index) => onWorksheet(sheets[index] ?? '')}
          />
        </Stack>
      )}
      <Grid gap="sm">
        {tripVerdict.options.map((verdict) => (
          <Figure
            key={verdict}
            label={t(`sheets.verdicts.${verdict}`)}
            value={formatNumber(counts[verdict])}
            testID={`count-${verdict}`}
          />
        ))}
      </Grid>
      <Group verdict="invalid" total={preview.faultCount}>
        {faults.map((fault) => (
          <FaultCard key={`${fault.row} ${fault.column}`} fault={fault} />
        ))}
      </Group>
      {ignored.length > 0 && <Notice text={ignored.join('\n')} testID="sheet-ignored" />}
      {(['changed', 'new', 'saved'] as const).map((verdict) => (
        <Group key={verdict} verdict={verdict} total={counts[verdict]}>
          {preview.trips
            .filter((trip) => trip.verdict === verdict)
            .map((trip) => (
              <TripCard key={trip.rows[0]} trip={trip} />
            ))}
        </Group>
      ))}
    </>
  );
}

interface GroupProps {
  verdict: TripVerdict;
  /** How many the file has, which may be more than the preview holds. */
  total: number;
  children: ReactNode[];
}

function Group({ verdict, total, children }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (total === 0) return null;
  const shown = isOpen ? children : children.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t(`sheets.sections.${verdict}`)} testID={`sheet-${verdict}`}>
      <Text color="secondary">{t(`sheets.about.${verdict}`)}</Text>
      {shown}
      {shown.length < children.length ? (
        <Link
          label={t('sheets.showAll')}
          testID={`show-all-${verdict}`}
          align="center"
          onPress={() => setOpen(true)}
        />
      ) : (
        total > shown.length && (
          <Text variant="caption" align="center">
            {t('sheets.more', { number: formatNumber(total - shown.length) })}
          </Text>
        )
      )}
    </Section>
  );
}

function FaultCard({ fault }: { fault: SheetFault }): ReactNode {
  const { t } = useTranslation();
  const { row, column, cell, value, message } = fault;
  return (
    <Card gap="xs" testID={`fault-${row}`}>
      <Row align="start">
        <Text variant="cardTitle" grow>{`${t('sheets.rows', { rows: row })} · ${column}`}</Text>
        {cell && <StatusChip tone="needsFixing" label={cell} />}
      </Row>
      <Text variant="caption">{value ? `“${value}”` : t('sheets.emptyCell')}</Text>
      <Text>{message}</Text>
    </Card>
  );
}

function TripCard({ trip }: { trip: PreviewedTrip }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { rows, plate, startsAt, reading, report, warnings } = trip;
  const rowsLabel = t('sheets.rows', { rows: rowList(rows) });
  return (
    <ListCard
      title={formatPlate(plate)}
      testID={`sheet-trip-${rows[0]}`}
      caption={
        reading
          ? formatWindow(startsAt, reading.endsAt, language)
          : formatMoment(startsAt, language)
      }
      chip={report && <ReportStatusChip status={report.status} />}
      onPress={report ? () => navigation.navigate('ReportDetail', { id: report.id }) : undefined}
    >
      {reading?.loads.map((load, index) => (
        <Stack key={rows[index]} gap="none">
          <Text variant="value">{`${townLabel(load.origin)} → ${townLabel(load.destination)}`}</Text>
          <Text variant="caption">
            {[
              formatKg(load.weightKg),
              load.goodsKindName,
              `${load.sender.name} → ${load.receiver.name}`,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
      ))}
      <Row wrap>
        <Tag label={rowsLabel} />
        {report?.test && report.status === 'accepted' && (
          <Text variant="chip" color="warning">
            {testMark[language]}
          </Text>
        )}
      </Row>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={t(`sheets.warnings.${warning}`)} />
      ))}
    </ListCard>
  );
}
