import Mapbox, { type CameraStop } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { motionMs, space } from '../../theme';
import type { MapCanvasProps } from './canvas';
import type { Frame } from './frame';
import { sceneLayers } from './layers';
import { nearestMarkerId, sceneSources, toPoint, toPosition } from './scene';

const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
if (token) void Mapbox.setAccessToken(token);

/** Android throws on creating a map without a token, so the canvas must not be mounted then. */
export const canDrawMaps = Boolean(token);

type StyleJson = ComponentProps<typeof Mapbox.Style>['json'];

const layers = sceneLayers('DIN Pro Bold');
// The library's type demands a `source-layer`, which its code and GeoJSON sources do without.
const paintedSources = sceneSources.map((source) => ({
  source,
  json: { layers: layers.filter((layer) => layer.source === source) } as StyleJson,
}));

function cameraStop({ northEast, southWest, inset }: Frame): CameraStop {
  return {
    bounds: { ne: toPosition(northEast), sw: toPosition(southWest) },
    padding: {
      paddingTop: inset.top,
      paddingRight: inset.right,
      paddingBottom: inset.bottom,
      paddingLeft: inset.left,
    },
  };
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { label, scene, frame, gestures, onReady, onFail, onMarkerPress, onPress } = props;
  const camera = useRef<Mapbox.Camera>(null);
  const bottom = props.coveredFoot + space.sm;
  const hasStyle = useRef(false);
  const stop = useMemo(() => cameraStop(frame), [frame]);

  useEffect(() => {
    camera.current?.setCamera({ ...stop, animationDuration: motionMs.camera });
  }, [stop]);

  return (
    <Mapbox.MapView
      testID="mapbox-map"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      styleURL={Mapbox.StyleURL.Light}
      scrollEnabled={gestures !== 'none'}
      zoomEnabled={gestures !== 'none'}
      requestDisallowInterceptTouchEvent={gestures === 'shared'}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, right: space.sm }}
      onDidFinishLoadingStyle={() => {
        hasStyle.current = true;
        onReady();
      }}
      // This also fires for one missing tile, which leaves the map usable.
      onMapLoadingError={() => hasStyle.current || onFail()}
      onPress={({ geometry }) => onPress?.(toPoint(geometry.coordinates))}
    >
      <Mapbox.Camera ref={camera} defaultSettings={stop} />
      {paintedSources.map(({ source, json }) => (
        <Mapbox.ShapeSource
          key={source}
          id={source}
          shape={scene[source]}
          onPress={
            source === 'markers' && onMarkerPress
              ? ({ features, coordinates: { latitude: lat, longitude: lng } }) => {
                  const id = nearestMarkerId(features, { lat, lng });
                  if (id) onMarkerPress(id);
                }
              : undefined
          }
        >
          <Mapbox.Style json={json} />
        </Mapbox.ShapeSource>
      ))}
    </Mapbox.MapView>
  );
}
