import {
  MAX_LOADS_PER_REPORT,
  reportAllows,
  reportRoutes,
  type EtdsReport,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { usePressAction } from '../../../components/use-press-action';
import { Button, Menu, MenuItem, Stack } from '../../../ui';

/** The ways to get an unfinished report filed, the likeliest first. */
export function SendActions({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, blockedBy, reference, cancellation } = report;
  const input = { params: { id } };
  if (!reportAllows(report, 'resend')) return null;
  const again = status === 'rejected' ? 'resendAsItIs' : 'resend';
  const sending = cancellation ? 'retryCancellation' : again;
  return (
    <Stack gap="sm">
      {sending === 'resendAsItIs' && (
        <Button
          label={t('etds.detail.editAndResend')}
          testID="edit-report"
          onPress={() => navigation.navigate('ReportLoad', { id })}
        />
      )}
      {!blockedBy && (
        <ActionButton
          variant={sending === 'resend' ? 'main' : 'soft'}
          label={t(`etds.detail.${sending}`)}
          testID="resend-report"
          disabled={status === 'sending'}
          route={reportRoutes.resend}
          input={input}
        />
      )}
      {reportAllows(report, 'fileByHand') && (
        <ActionButton
          variant="soft"
          label={t('etds.byHand.label')}
          testID="file-by-hand"
          route={reportRoutes.fileByHand}
          input={input}
          question={{
            title: t('etds.byHand.title'),
            message: t(reference ? 'etds.byHand.replacesFiling' : 'etds.byHand.message'),
          }}
        />
      )}
    </Stack>
  );
}

export function MoreActions({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, payload } = report;
  const isEditable = reportAllows(report, 'edit');
  const giveWay = usePressAction({
    route: reportRoutes.fileByHand,
    input: { params: { id } },
    question: {
      title: t('etds.byHand.title'),
      message: t('etds.byHand.replacesFiling'),
      confirmLabel: t('etds.byHand.label'),
      danger: true,
    },
  });
  return (
    <Menu>
      {isEditable && status !== 'rejected' && (
        <MenuItem
          icon={Pencil}
          label={t('etds.detail.correct')}
          testID="correct-report"
          onPress={() => navigation.navigate('ReportLoad', { id })}
        />
      )}
      {isEditable && payload.loads.length < MAX_LOADS_PER_REPORT && (
        <MenuItem
          icon={PackagePlus}
          label={t('reportForm.addLoad')}
          testID="add-report-load"
          onPress={() => navigation.navigate('ReportLoad', { id, addLoad: true })}
        />
      )}
      <MenuItem
        icon={Copy}
        label={t('etds.detail.copy')}
        testID="copy-report"
        onPress={() => navigation.navigate('ReportLoad', { copyOf: id })}
      />
      {status === 'accepted' && (
        <MenuItem
          icon={Landmark}
          label={t('etds.byHand.too')}
          testID="file-by-hand"
          onPress={giveWay.press}
        />
      )}
    </Menu>
  );
}
