import { pointText, type Availability, type LastDrop } from '@freight-match/core';
import type { AvailabilityParams } from '../../navigation/screens/availability';
import { today } from './wording';

type Post = Pick<Availability, 'id' | 'status' | 'date'>;

interface NextPost {
  action: 'start' | 'another' | 'again' | 'returnAction';
  params: AvailabilityParams['PostAvailability'];
}

/** What the carrier most likely wants to post, given the vehicle's posts, newest first. */
export function nextPost(vehicleId: string, posts: Post[], drop: LastDrop | undefined): NextPost {
  const [last] = posts;
  const open = posts.filter((post) => post.status === 'open');
  if (drop && open.every((post) => post.date > today()))
    return { action: 'returnAction', params: { vehicleId, from: pointText(drop.areaCenter) } };
  if (open.length > 0) return { action: 'another', params: { vehicleId } };
  if (last && last.status !== 'moved') return { action: 'again', params: { copyOf: last.id } };
  return { action: 'start', params: { vehicleId } };
}
