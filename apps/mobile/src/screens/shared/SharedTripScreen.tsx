import {
  formatPlate,
  laneLabel,
  POSITION_POLL_MS,
  shareLinkRoutes,
  vehicleTypeNames,
  type SharedTrip,
} from '@freight-match/core';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverCode } from '../../components/shipment/HandoverCode';
import { LivePanel } from '../../components/shipment/LivePanel';
import { useHeaderStatus } from '../../components/ShipmentCard';
import { useText } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useQuery } from '../../store';
import { Card, EmptyState, Loaded, Notice, Screen } from '../../ui';

function Trip({ trip }: { trip: SharedTrip }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {trip.status !== 'in_transit' && <Notice text={t('shipments.shared.notStarted')} />}
      <LivePanel {...trip} />
      {trip.deliveryCode && (
        <Card tone="dark" padding="xl">
          <HandoverCode
            kind="delivery"
            code={trip.deliveryCode}
            shipmentId={trip.shipmentId}
            caption={t('shipments.shared.giveCode')}
          />
        </Card>
      )}
    </>
  );
}

/** What the recipient of a share link sees, with no account. */
export function SharedTripScreen({ route }: ScreenProps<'SharedTrip'>): ReactNode {
  const { t } = useTranslation();
  const text = useText();
  const query = useQuery(
    shareLinkRoutes.open,
    { params: { token: route.params.token } },
    { pollMs: POSITION_POLL_MS },
  );
  const hasEnded = query.error?.status === 404 || query.error?.status === 422;
  const trip = hasEnded ? undefined : query.data;
  const status = useHeaderStatus(trip?.status);

  return (
    <Screen
      testID="shared-trip"
      title={trip ? laneLabel(trip.origin, trip.destination) : t('shipments.shared.title')}
      caption={
        trip
          ? `${formatPlate(trip.plate)} · ${text(vehicleTypeNames[trip.vehicleType])}`
          : t('common.appName')
      }
      {...status}
      onRefresh={query.refetch}
    >
      {hasEnded ? (
        <EmptyState
          testID="link-ended"
          icon={Unlink}
          title={t('shipments.shared.endedTitle')}
          caption={t('shipments.shared.ended')}
        />
      ) : (
        <Loaded query={query}>{(loaded) => <Trip trip={loaded} />}</Loaded>
      )}
    </Screen>
  );
}
