import { companyRoutes, formatInIstanbul, type CompanyMember } from '@freight-match/core';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePressAction } from '../../../components/use-press-action';
import { useLanguage } from '../../../i18n';
import { useUser } from '../../../store';
import { Avatar, IconButton, Row, Stack, Text } from '../../../ui';

export function MemberRow({
  member,
  removable,
}: {
  member: CompanyMember;
  removable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, name } = member;
  const isMe = useUser().id === id;
  const day = formatInIstanbul(member.joinedAt, 'D MMM YYYY', useLanguage());
  const remove = usePressAction({
    route: companyRoutes.removeMember,
    input: { params: { id } },
    question: {
      title: t('accounts.company.remove.question', { name }),
      message: t('accounts.company.remove.message'),
      confirmLabel: t('accounts.company.remove.action'),
      danger: true,
    },
  });

  return (
    <Row gap="md" padding="md" testID={`member-${id}`}>
      <Avatar name={name} />
      <Stack gap="hair" grow>
        <Text variant="item">{isMe ? t('accounts.company.you', { name }) : name}</Text>
        <Text variant="small">
          {member.isFounder ? t('accounts.company.founder') : t('accounts.company.joined', { day })}
        </Text>
      </Stack>
      {removable && (
        <IconButton
          icon={UserMinus}
          variant="danger"
          label={t('accounts.company.remove.label', { name })}
          testID={`remove-member-${id}`}
          busy={remove.isBusy}
          onPress={remove.press}
        />
      )}
    </Row>
  );
}
