import { reportAssistanceRoutes, type RouteInput } from '@freight-match/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../../store';
import { Icon, Notice, Row, Stack, Text } from '../../../ui';

interface AdviceProps {
  about: RouteInput<typeof reportAssistanceRoutes.advice>['body'];
  testID: string;
}

/** What the ministry knows of a vehicle or a driver. Nothing in the form waits for it. */
export function Advice({ about, testID }: AdviceProps): ReactNode {
  const { t } = useTranslation();
  const items = useQuery(reportAssistanceRoutes.advice, { body: about }).data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Stack gap="xs" testID={testID}>
      {items.map(({ check, verdict, message }) =>
        verdict === 'warning' ? (
          <Notice key={check} tone="warning" title={message} text={t('reportForm.adviceOnly')} />
        ) : (
          <Row key={check} gap="tight">
            <Icon
              icon={verdict === 'ok' ? CircleCheck : CircleQuestionMark}
              size="inline"
              color={verdict === 'ok' ? 'success' : 'secondary'}
            />
            <Text variant="small">{message}</Text>
          </Row>
        ),
      )}
    </Stack>
  );
}
