import {
  notificationKinds,
  notificationRoutes,
  notificationTitle,
  type InboxEntry,
  type NotificationGroup,
} from '@freight-match/core';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Age } from '../../../components/availability/Age';
import { useOpenNotification } from '../../../components/inbox/use-open-notification';
import { useLanguage } from '../../../i18n';
import { useAction, useList } from '../../../store';
import { radius } from '../../../theme';
import {
  Card,
  EmptyState,
  IconButton,
  IconTile,
  List,
  Row,
  Screen,
  Stack,
  StatusChip,
  Text,
  Touchable,
  type Glyph,
} from '../../../ui';

const groupIcons: Record<NotificationGroup, Glyph> = {
  offers: Banknote,
  matches: Handshake,
  shipments: Truck,
  reports: FileText,
};

function InboxCard({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const open = useOpenNotification();
  const { group } = notificationKinds[entry.type];
  const title = notificationTitle(entry);
  const unread = entry.readAt === null;
  const words = [unread && t('notifications.new'), title[language], entry.text[language]];
  return (
    <Touchable
      label={words.filter(Boolean).join('. ')}
      testID={`notification-${entry.id}`}
      onPress={() => open({ id: entry.id, subject: entry })}
      style={{ borderRadius: radius.card }}
    >
      <Card>
        <Row gap="md" align="start">
          <IconTile icon={groupIcons[group]} tint={unread ? 'action' : 'neutral'} />
          <Stack gap="xs" grow>
            <Row>
              <Text variant="cardTitle" grow>
                {title[language]}
              </Text>
              {unread && <StatusChip tone="open" label={t('notifications.new')} />}
            </Row>
            <Text>{entry.text[language]}</Text>
            <Age since={entry.createdAt} />
          </Stack>
        </Row>
      </Card>
    </Touchable>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useList(notificationRoutes.list, {});
  const markRead = useAction(notificationRoutes.markRead);
  const count = inbox.firstPage?.unread ?? 0;
  return (
    <Screen
      testID="inbox"
      title={t('notifications.title')}
      caption={count > 0 ? t('notifications.unread', { count }) : undefined}
      scroll={false}
      actions={
        count > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.readAll')}
            testID="read-all"
            busy={markRead.isBusy}
            onPress={() => markRead.run({ body: {} })}
          />
        )
      }
    >
      <List
        testID="inbox-list"
        query={inbox}
        renderItem={(entry) => <InboxCard entry={entry} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty')}
            caption={t('notifications.emptyCaption')}
          />
        }
      />
    </Screen>
  );
}
