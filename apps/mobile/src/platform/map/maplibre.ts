// Only ever imported lazily: MapLibre is a third of the browser app's weight.
import { Map, setWorkerUrl, type GeoJSONSource, type LngLatBoundsLike } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { WEB_BASE_PATH } from '../../api/address';
import { fonts, motionMs, size } from '../../theme';
import { BASE_SOURCE, baseLayers, baseSources } from './base-layers';
import type { MapCanvasProps } from './canvas';
import type { Frame } from './frame';
import { MARKER_LAYERS, sceneLayers } from './layers';
import { nearestMarkerId, sceneSources, toPosition, type Scene } from './scene';

setWorkerUrl(`${WEB_BASE_PATH}/vendor/maplibre-gl-worker.mjs`);

/** The base map has no streets, so closer than this there is nothing more to see. */
const MAX_ZOOM = 13;

export interface GestureHints {
  wheel: string;
  touch: string;
}

export interface WebMap {
  /** Brings the map up to date with the props. */
  update: () => void;
  remove: () => void;
}

const boundsOf = ({ southWest, northEast }: Frame): LngLatBoundsLike => [
  toPosition(southWest),
  toPosition(northEast),
];

function createMap(container: HTMLElement, props: MapCanvasProps, hints: GestureHints): Map {
  const { label, scene, frame, gestures } = props;
  const map = new Map({
    container,
    style: {
      version: 8,
      sources: {
        ...baseSources,
        ...Object.fromEntries(
          sceneSources.map((source) => [source, { type: 'geojson', data: scene[source] }] as const),
        ),
      },
      // With no `glyphs` address, labels are drawn from the fonts that the page has loaded.
      layers: [...baseLayers(fonts.medium), ...sceneLayers(fonts.semibold)],
    },
    bounds: boundsOf(frame),
    fitBoundsOptions: { padding: frame.inset },
    minZoom: 2.5,
    maxZoom: MAX_ZOOM,
    renderWorldCopies: false,
    // Fading labels would keep the whole map repainting for a third of every second.
    fadeDuration: 0,
    interactive: gestures !== 'none',
    cooperativeGestures: gestures === 'shared',
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    locale: {
      'Map.Title': label,
      'CooperativeGesturesHandler.WindowsHelpText': hints.wheel,
      'CooperativeGesturesHandler.MacHelpText': hints.wheel.replace('Ctrl', '⌘'),
      'CooperativeGesturesHandler.MobileHelpText': hints.touch,
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

function reportPresses(map: Map, current: () => MapCanvasProps): void {
  const reach = size.touch / 2;
  map.on('click', ({ point: { x, y }, lngLat: { lat, lng } }) => {
    const { onMarkerPress, onPress } = current();
    const touched = map.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      { layers: MARKER_LAYERS },
    );
    const id = nearestMarkerId(touched, { lat, lng });
    if (id && onMarkerPress) onMarkerPress(id);
    else onPress?.({ lat, lng });
  });
  map.on('mouseenter', MARKER_LAYERS, () => {
    if (current().onMarkerPress) map.getCanvas().style.cursor = 'pointer';
  });
  map.on('mouseleave', MARKER_LAYERS, () => (map.getCanvas().style.cursor = ''));
}

/** Throws where the browser has no WebGL. */
export function openMap(
  container: HTMLElement,
  current: () => MapCanvasProps,
  hints: GestureHints,
): WebMap {
  const map = createMap(container, current(), hints);
  const shown: Scene = { ...current().scene };
  let framed = current().frame;
  let movedByUser = false;

  function update(): void {
    const { scene, frame } = current();
    for (const name of sceneSources) {
      const source = map.getSource<GeoJSONSource>(name);
      if (!source || scene[name] === shown[name]) continue;
      shown[name] = scene[name];
      void source.setData(scene[name]);
    }
    if (frame === framed) return;
    framed = frame;
    movedByUser = false;
    map.fitBounds(boundsOf(frame), {
      padding: frame.inset,
      duration: motionMs.camera,
      linear: true,
    });
  }

  // Not `load`, which waits for every tile and label, and again after each change of the scene.
  void map.once('style.load', () => {
    update();
    reportPresses(map, current);
  });
  const firstTile = map.on('sourcedata', ({ sourceId, tile }) => {
    if (sourceId !== BASE_SOURCE || !tile) return;
    firstTile.unsubscribe();
    current().onReady();
  });
  map.on('error', () => current().onFail());
  map.on('dragstart', () => (movedByUser = true));
  map.on('zoomstart', ({ originalEvent }) => (movedByUser ||= originalEvent !== undefined));
  map.on('resize', () => {
    // A screen under another one has no size, and gets it back when it is shown again.
    if (movedByUser || container.clientWidth === 0) return;
    map.fitBounds(boundsOf(framed), { padding: framed.inset, animate: false });
  });

  return { update, remove: () => map.remove() };
}
