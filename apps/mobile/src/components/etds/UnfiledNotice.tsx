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
  const stuck = account?.blockedBy ? account.waiting : account?.delayed;
  const view = stuck ? 'waiting' : 'needingAttention';
  const count = stuck || (account?.needingAttention ?? 0);
  const unreported = account?.unreportedShipmentIds ?? [];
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
