import { companyRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useQuery, useUser } from '../../../store';
import { Loaded, Menu, Screen, Text } from '../../../ui';
import { Invitation } from './Invitation';
import { JoinForm } from './JoinForm';
import { MemberRow } from './MemberRow';

function LeaveButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="danger"
      label={t('accounts.company.leave.action')}
      testID="leave-company"
      route={companyRoutes.leave}
      input={{}}
      question={{
        title: t('accounts.company.leave.question'),
        message: t('accounts.company.leave.message'),
      }}
    />
  );
}

export function CompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useUser();
  const company = useQuery(companyRoutes.get, {});
  return (
    <Screen testID="company-screen" title={t('accounts.company.title')} onRefresh={company.refetch}>
      <Text color="secondary">{t('accounts.company.line')}</Text>
      <Loaded query={company}>
        {({ members, invitation }) => {
          const isFounder = members.some((member) => member.isFounder && member.id === id);
          return (
            <>
              <Menu title={t('accounts.company.members')}>
                {members.map((member) => (
                  <MemberRow
                    key={member.id}
                    member={member}
                    removable={isFounder && member.id !== id}
                  />
                ))}
              </Menu>
              {isFounder ? (
                <Invitation invitation={invitation} />
              ) : (
                <Text variant="caption">{t('accounts.company.onlyFounder')}</Text>
              )}
              {members.length > 1 ? <LeaveButton /> : <JoinForm />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
