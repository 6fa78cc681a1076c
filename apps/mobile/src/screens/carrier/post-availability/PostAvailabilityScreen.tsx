import {
  availabilityRoutes,
  balanceOf,
  placeRoutes,
  pointText,
  type Point,
} from '@freight-match/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoVehicles } from '../../../components/vehicles/NoVehicles';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import type { ScreenProps } from '../../../navigation/types';
import { currentPosition } from '../../../platform/location';
import { skipToken, useQuery } from '../../../store';
import { Pending, Screen } from '../../../ui';
import { areaOf, draftOf } from './draft';
import { PostForm } from './PostForm';

/** Where the device is, if the user has already allowed that to be known. */
function useHere(wanted: boolean): Point | null {
  const [here, setHere] = useState<Point | null>(null);
  useEffect(() => {
    if (wanted) void currentPosition().then(setHere);
  }, [wanted]);
  return here;
}

export function PostAvailabilityScreen({ route }: ScreenProps<'PostAvailability'>): ReactNode {
  const { t } = useTranslation();
  const { id, copyOf, from, vehicleId } = route.params ?? {};
  const sourceId = id ?? copyOf;
  const fleet = useVehicles();
  const source = useQuery(
    availabilityRoutes.get,
    sourceId ? { params: { id: sourceId } } : skipToken,
  );
  const vehicle =
    fleet.items.find((each) => each.id === (source.data?.vehicleId ?? vehicleId)) ??
    (fleet.items.length === 1 ? fleet.items[0] : undefined);
  const posts = useQuery(
    availabilityRoutes.ofVehicle,
    vehicle ? { params: { id: vehicle.id } } : skipToken,
  );

  const last = posts.data?.items.find((post) => post.status !== 'moved');
  const known = from ? undefined : (source.data ?? last);
  const here = useHere(posts.data !== undefined && !from && !known && !vehicle?.homeBase);
  const likely = vehicle?.homeBase ?? here;
  const point = from ?? (!known && likely && pointText(likely));
  const named = useQuery(placeRoutes.at, point ? { query: { point } } : skipToken);

  const title = t(id ? 'availability.post.editTitle' : 'availability.post.title');
  const waiting = [
    fleet.firstPage === undefined && fleet,
    sourceId !== undefined && source.data === undefined && source,
    vehicle !== undefined && posts.data === undefined && posts,
  ].find(Boolean);
  if (waiting || fleet.items.length === 0)
    return (
      <Screen testID="post-availability" title={title}>
        {waiting ? <Pending query={waiting} /> : <NoVehicles />}
      </Screen>
    );

  return (
    <PostForm
      key={sourceId ?? vehicleId}
      title={title}
      editedId={id}
      balance={id && source.data && vehicle ? balanceOf({ ...source.data, vehicle }) : undefined}
      fleet={fleet.items}
      likelyArea={named.data}
      start={draftOf({
        vehicle,
        posts: posts.data?.items ?? [],
        source: source.data,
        editing: id !== undefined,
        area: known && areaOf(known),
      })}
    />
  );
}
