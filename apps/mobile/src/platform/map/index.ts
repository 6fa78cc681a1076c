export { markerColors } from './layers';
export * from './MapView';
export type { MapCircle, MapLine, MapMarker } from './scene';
