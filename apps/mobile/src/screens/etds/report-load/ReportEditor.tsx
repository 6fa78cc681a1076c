import {
  codeListRoutes,
  etdsAccountRoutes,
  type EtdsReport,
  type UsualCrew,
  type Vehicle,
} from '@freight-match/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { ConnectionNotice } from '../../../components/etds/ConnectionNotice';
import { ScrollTo } from '../../../components/etds-fields';
import { useForm } from '../../../forms';
import { drafts, type Draft } from '../../../platform/drafts';
import { useQuery, useUser } from '../../../store';
import { space } from '../../../theme';
import { Button, Columns, confirm, Screen, Section, useLayout } from '../../../ui';
import { CrewFields, VehicleField } from './CrewFields';
import { DuplicateNotice } from './DuplicateNotice';
import { EarlierTrips } from './EarlierTrips';
import { LoadList } from './LoadList';
import {
  basisOf,
  copyOpening,
  draftName,
  draftOpening,
  editOpening,
  opensOnLoads,
  type KeptReport,
  type Opening,
} from './opening';
import { OpeningNotice, OtherDraftNotice, OutdatedNotice, StatusNotice } from './notices';
import { TimeFields } from './TimeFields';
import { typedReport, withLoads } from './typed-report';
import { useKeptDraft } from './use-draft';
import { useSending } from './use-sending';

const ROOM_FOR_TOAST = 2 * space.huge;

interface ReportEditorProps {
  opening: Opening;
  /** The report being edited, as the server has it now. */
  edited: EtdsReport | undefined;
  vehicles: readonly Vehicle[];
  crews: readonly UsualCrew[];
  /** An unfinished report that typing here would replace. */
  otherDraft: Draft<KeptReport> | null | undefined;
  onOpen: (opening: Opening) => void;
  onRestart: () => void;
}

export function ReportEditor(props: ReportEditorProps): ReactNode {
  const { opening, edited, vehicles, crews, otherDraft, onOpen, onRestart } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { wide } = useLayout();
  const isBlocked = Boolean(useQuery(etdsAccountRoutes.get, {}).data?.blockedBy);
  const kinds = useQuery(codeListRoutes.all, {}).data?.goodsKinds;
  const schema = useMemo(() => typedReport(kinds ?? []), [kinds]);
  const form = useForm(schema, opening.values);
  const draft = useKeptDraft(draftName(edited?.id), form, opening);
  const { send, isBusy } = useSending(form, edited, ({ id }) =>
    draft.finish(() =>
      navigation.dispatch(StackActions[edited ? 'popTo' : 'replace']('ReportDetail', { id })),
    ),
  );
  // Settled once, since the form must not be rearranged while it is filled.
  const [isAboutLoads] = useState(() => opensOnLoads(opening, edited));
  const isOutdated = edited !== undefined && basisOf(edited) !== opening.basis;

  const scroll = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const scrollTo = useCallback((part: View) => {
    if (top.current)
      part.measureLayout(top.current, (_, y) =>
        scroll.current?.scrollTo({ y: y - ROOM_FOR_TOAST }),
      );
  }, []);

  async function insteadOfTyping(reopen: () => void): Promise<void> {
    const isAgreed =
      !draft.hasTyping ||
      (await confirm({
        title: t('reportForm.draft.replaceTitle'),
        confirmLabel: t('reportForm.draft.replace'),
        danger: true,
      }));
    if (!isAgreed) return;
    draft.erase();
    reopen();
  }

  async function moveLoadsTo(report: EtdsReport): Promise<void> {
    const { basis, values } = editOpening(report);
    const content: KeptReport = { basis, values: withLoads(values, form.getValues('loads')) };
    const edit = { id: report.id, addLoad: true };
    if (await drafts.write(user.id, draftName(report.id), content))
      draft.finish(() => navigation.dispatch(StackActions.replace('ReportLoad', edit)));
    else navigation.dispatch(StackActions.push('ReportLoad', edit));
  }

  function sendLabel(): string {
    if (isBlocked) return t('reportForm.saveToWait');
    if (edited?.reference) return t('reportForm.sendCorrection');
    return t(edited ? 'reportForm.resend' : 'reportForm.send');
  }

  const areLoadsFirst = isAboutLoads && !wide;
  const loads = <LoadList form={form} edited={edited} folded={areLoadsFirst} />;
  const restart = (): Promise<void> => insteadOfTyping(onRestart);

  return (
    <Screen
      title={t(edited ? 'reportForm.edit' : 'reportForm.title')}
      testID="report-load"
      width="wide"
      scrollRef={scroll}
      footer={
        isOutdated && !isBusy ? (
          <OutdatedNotice onReload={restart} />
        ) : (
          <Button
            needsConnection
            label={sendLabel()}
            testID="send-report"
            busy={isBusy}
            onPress={send}
          />
        )
      }
    >
      <ScrollTo value={scrollTo}>
        <View ref={top} collapsable={false} style={{ gap: space.md }}>
          <ConnectionNotice />
          {edited && <StatusNotice report={edited} />}
          <OpeningNotice opening={opening} onDiscard={restart} />
          {otherDraft && !draft.hasTyping && (
            <OtherDraftNotice onResume={() => onOpen(draftOpening(otherDraft))} />
          )}
          <Columns
            first={
              <>
                {opening.from === 'blank' && (
                  <EarlierTrips
                    onChoose={(report) =>
                      insteadOfTyping(() => onOpen(copyOpening(report, Date.now())))
                    }
                  />
                )}
                {areLoadsFirst && loads}
                <Section title={t('reportForm.trip')}>
                  <VehicleField form={form} vehicles={vehicles} edited={edited} crews={crews} />
                  <TimeFields form={form} isFiled={Boolean(edited?.reference)} />
                  <DuplicateNotice
                    form={form}
                    exceptId={edited?.id}
                    onAddTo={edited ? undefined : moveLoadsTo}
                  />
                </Section>
                <CrewFields form={form} />
              </>
            }
            second={!areLoadsFirst && loads}
          />
        </View>
      </ScrollTo>
    </Screen>
  );
}
