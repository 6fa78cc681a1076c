import type { Point } from '@freight-match/core';
import type { Frame } from './frame';
import type { Scene } from './scene';

/** What `MapView` asks of a map engine. */
export interface MapCanvasProps {
  label: string;
  scene: Scene;
  /** The camera moves whenever this is a new object. */
  frame: Frame;
  /** `shared` leaves the wheel and a single finger to the page that the map scrolls in. */
  gestures: 'all' | 'shared' | 'none';
  /** The height of a sheet over the map, above which the credits must stay. */
  coveredFoot: number;
  onReady: () => void;
  onFail: () => void;
  onMarkerPress?: (id: string) => void;
  onPress?: (point: Point) => void;
}
