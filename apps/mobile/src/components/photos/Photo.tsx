import { photoIdOf } from '@freight-match/core';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type ImageURISource } from 'react-native';
import { openPhoto } from '../../platform/photos/source';
import { useOnline } from '../../store';
import { colors, radius, size } from '../../theme';
import { Icon, Stack } from '../../ui';

const frames = StyleSheet.create({
  tile: { width: size.tile, height: size.tile, borderRadius: radius.tile },
  square: { width: size.photo, height: size.photo, borderRadius: radius.card },
  whole: { flex: 1, borderRadius: radius.card },
});

interface PhotoProps {
  url: string;
  label: string;
  frame?: keyof typeof frames;
  testID?: string;
}

/** A stored photo. Its address answers only to the user's token, so a bare Image cannot show it. */
export function Photo({ url, label, frame = 'square', testID = 'photo' }: PhotoProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [source, setSource] = useState<ImageURISource | 'failed'>();

  // Coming back online tries a failed photo again.
  useEffect(() => {
    let wanted = true;
    const opening = openPhoto(photoIdOf(url) ?? '').catch(() => undefined);
    void opening.then((opened) => wanted && setSource(opened?.source ?? 'failed'));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.release?.());
    };
  }, [url, online]);

  return (
    <Stack
      role="img"
      accessible
      aria-label={source === 'failed' ? t('photos.failed') : label}
      testID={testID}
      align="center"
      justify="center"
      style={[frames[frame], { overflow: 'hidden', backgroundColor: colors.soft }]}
    >
      {source === 'failed' && <Icon icon={ImageOff} color="control" />}
      {typeof source === 'object' && (
        <Image
          source={source}
          resizeMode={frame === 'whole' ? 'contain' : 'cover'}
          onError={() => setSource('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}
