import { MAP_CREDITS } from '@freight-match/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space, typography } from '../../theme';
import { Text } from '../../ui';
import type { MapCanvasProps } from './canvas';
import type { WebMap } from './maplibre';

export const canDrawMaps = true;

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<WebMap>(null);
  const latest = useRef(props);

  useEffect(() => {
    latest.current = props;
    map.current?.update();
  });

  useEffect(() => {
    let closed = false;
    const hints = { wheel: t('places.map.wheelHint'), touch: t('places.map.touchHint') };
    import('./maplibre')
      .then(({ openMap }) => {
        if (closed || !container.current) return;
        map.current = openMap(container.current, () => latest.current, hints);
      })
      .catch(() => latest.current.onFail());
    return () => {
      closed = true;
      map.current?.remove();
      map.current = null;
    };
  }, [t]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      <Text variant="small" style={[styles.credits, { bottom: props.coveredFoot }]}>
        {MAP_CREDITS}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  credits: {
    position: 'absolute',
    right: 0,
    maxWidth: '100%',
    fontSize: typography.tab.fontSize - 2,
    letterSpacing: typography.price.letterSpacing,
    paddingHorizontal: space.tight,
    borderTopLeftRadius: radius.thumbnail,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
