import type { Point } from '@freight-match/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space, stroke } from '../../theme';
import { Icon, IconButton, Link, Row, Spinner, Stack, Text } from '../../ui';
import { frameAround, type Frame, type Inset } from './frame';
import { canDrawMaps, MapCanvas } from './MapCanvas';
import {
  circleFeatures,
  lineFeatures,
  markerFeatures,
  outlineOf,
  type MapCircle,
  type MapLine,
  type MapMarker,
} from './scene';

export interface MapViewProps {
  label: string;
  testID: string;
  /** The same facts in words, for when the map cannot be drawn. */
  fallback: string;
  /** Memoise the lines, markers and circles: each new array is sent to the map again. */
  lines?: MapLine[];
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** What to bring into view. All that is drawn, when left out. */
  fit?: Point[];
  /** The camera moves at first, on the recentre button and when this changes, never on new data. */
  fitKey?: string | number;
  /** How much of each edge is covered by something else. */
  inset?: Partial<Inset>;
  /** A picture: no gestures and no buttons. */
  still?: boolean;
  /** Rounded and outlined, for a map that is not inside a card. */
  framed?: boolean;
  /** For a map in a page that scrolls. */
  inPage?: boolean;
  onMarkerPress?: (id: string) => void;
  onPress?: (point: Point) => void;
  /** Without a height, the map fills its parent. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the map. */
  children?: ReactNode;
}

const NONE: never[] = [];

function frameOf(props: MapViewProps): Frame {
  const { lines = NONE, markers = NONE, circles = NONE, fit, still, inset = {} } = props;
  const { top = 0, right = 0, bottom = 0, left = 0 } = inset;
  const points = fit ?? [
    ...lines.flatMap((line) => line.points),
    ...markers.map((marker) => marker.point),
    ...circles.flatMap(outlineOf),
  ];
  // The margins leave room for the label of a marker at the edge, and for the buttons above it.
  const side = points.length > 0 ? size.touch + space.md : space.sm;
  return frameAround(points, {
    top: top + (still ? space.xxl : size.touch + space.xxl),
    right: right + side,
    bottom: bottom + size.touch,
    left: left + side,
  });
}

function useFrame(props: MapViewProps): { frame: Frame; recentre: () => void } {
  const { lines, markers, circles, fit, fitKey } = props;
  const isEmpty = fit ? !fit.length : !(lines?.length || markers?.length || circles?.length);
  // An empty map waits for its first data, unless the user is the one who fills it.
  const subject = `${fitKey} ${isEmpty && !props.onPress}`;
  const [framed, setFramed] = useState(() => ({ subject, frame: frameOf(props) }));
  const recentre = (): void => setFramed({ subject, frame: frameOf(props) });
  if (framed.subject !== subject) recentre();
  return { frame: framed.frame, recentre };
}

export function MapView(props: MapViewProps): ReactNode {
  const { label, testID, lines = NONE, markers = NONE, circles = NONE, still, inset } = props;
  const { t } = useTranslation();
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>(
    canDrawMaps ? 'loading' : 'failed',
  );
  const { frame, recentre } = useFrame(props);
  const scene = {
    circles: useMemo(() => circleFeatures(circles), [circles]),
    lines: useMemo(() => lineFeatures(lines), [lines]),
    markers: useMemo(() => markerFeatures(markers), [markers]),
  };
  const box = [
    styles.box,
    props.framed && styles.framed,
    StyleSheet.flatten([props.style]).height ? null : styles.fill,
    props.style,
  ];

  if (state === 'failed')
    return (
      <View testID={testID} style={box}>
        <Stack
          grow
          align="center"
          justify="center"
          gap="xs"
          padding="lg"
          testID={`${testID}-failed`}
          style={{ marginBottom: inset?.bottom }}
        >
          <Row>
            <Icon icon={MapPinOff} color="control" />
            <Text variant="strong">{t('places.map.failed')}</Text>
          </Row>
          <Text variant="caption" align="center">
            {props.fallback}
          </Text>
          {canDrawMaps && (
            <Link
              label={t('common.retry')}
              testID={`${testID}-retry`}
              onPress={() => setState('loading')}
            />
          )}
        </Stack>
      </View>
    );

  return (
    <View testID={testID} aria-busy={state === 'loading'} style={box}>
      <MapCanvas
        label={label}
        scene={scene}
        frame={frame}
        gestures={still ? 'none' : props.inPage ? 'shared' : 'all'}
        coveredFoot={inset?.bottom ?? 0}
        // A map whose base failed to load still goes on to report that it is ready.
        onReady={() => setState((was) => (was === 'failed' ? was : 'ready'))}
        onFail={() => setState('failed')}
        onMarkerPress={props.onMarkerPress}
        onPress={props.onPress}
      />
      {state === 'loading' && (
        <Stack justify="center" style={[StyleSheet.absoluteFill, styles.untouchable]}>
          <Spinner inline color="control" />
        </Stack>
      )}
      {!still && (
        <View style={[styles.recentre, { marginTop: inset?.top, marginLeft: inset?.left }]}>
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('places.map.recentre')}
            testID={`${testID}-recentre`}
            onPress={recentre}
          />
        </View>
      )}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', backgroundColor: colors.soft },
  framed: { borderRadius: radius.panel, borderWidth: stroke.thin, borderColor: colors.outline },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  recentre: { position: 'absolute', top: space.md, left: space.md },
});
