import { etdsAccountRoutes } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { Link, Notice } from '../../ui';

/** Stays until no trip needs the carrier, since a notification is easily swiped away. */
export function UnfiledNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useQuery(etdsAccountRoutes.get, {}).data;
  if (!account) return null;
  // A copy saved by an earlier version of the app lists no shipments.
  const { blockedBy, needingAttention, unreportedShipmentIds: unreported = [] } = account;
  // A delay may end by itself, so it gives way to a report that only the carrier can put right.
  const delayed = needingAttention > 0 ? 0 : account.delayed;
  const stuck = blockedBy ? account.waiting : delayed;
  const view = stuck ? 'waiting' : 'needingAttention';
  const count = stuck || needingAttention;
  const [id] = unreported;
  return (
    <>
      {id && (
        <Notice
          tone="danger"
          title={t('etds.unfiled.aboard', { count: unreported.length })}
          testID="unreported-shipments"
        >
          <Link
            color="error"
            label={t('etds.unfiled.openShipment')}
            testID="open-unreported-shipment"
            onPress={() => navigation.navigate('ShipmentDetail', { id })}
          />
        </Notice>
      )}
      {count > 0 && (
        <Notice tone="danger" title={t(`etds.unfiled.${view}`, { count })} testID="unfiled-reports">
          <Link
            color="error"
            label={t('etds.list.show')}
            testID="show-unfiled-reports"
            onPress={() => navigation.navigate('Reports', { view })}
          />
        </Notice>
      )}
    </>
  );
}
