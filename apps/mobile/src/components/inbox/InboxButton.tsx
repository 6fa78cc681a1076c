import { notificationRoutes } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { IconButton } from '../../ui';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQuery(notificationRoutes.list, {}).data?.unread ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('notifications.open', { count }) : t('notifications.title')}
      testID="open-inbox"
      dot={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
