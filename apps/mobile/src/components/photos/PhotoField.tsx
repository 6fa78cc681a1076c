import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useOnline } from '../../store';
import { colors, radius, size, space, stroke } from '../../theme';
import { Icon, Labelled, Link, Notice, Row, Spinner, Stack, Text, Touchable } from '../../ui';
import { Photo } from './Photo';
import type { PhotoUpload } from './use-photo-upload';

const origins = [
  { origin: 'camera', icon: Camera },
  { origin: 'library', icon: Images },
] as const;

interface PhotoFieldProps {
  urls: readonly string[];
  /** Held by the form, so that an upload outlives this field and saving can wait for it. */
  upload: PhotoUpload;
  onRemove: (url: string) => void;
  error?: string | undefined;
}

export function PhotoField({ urls, upload, onRemove, error }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { most } = upload;
  const room = upload.isBusy ? 0 : most - urls.length;
  const hint = most > 1 ? t('photos.hint', { most }) : undefined;
  return (
    <Labelled
      optional
      label={t('photos.label', { count: most })}
      testID="photos"
      hint={online ? hint : t('ui.needsConnection')}
      error={upload.problem ?? error}
    >
      <Row wrap align="stretch">
        {urls.map((url, index) => (
          <View key={url}>
            <Photo url={url} label={t('photos.numbered', { number: index + 1 })} />
            <Touchable
              label={t('photos.remove', { number: index + 1 })}
              testID={`remove-photo-${index + 1}`}
              onPress={() => onRemove(url)}
              style={styles.removeTarget}
            >
              <View style={styles.remove}>
                <Icon icon={X} size="inline" color="onDark" />
              </View>
            </Touchable>
          </View>
        ))}
        {upload.isBusy && (
          <Stack style={styles.tile}>
            <Spinner inline />
          </Stack>
        )}
        {room > 0 &&
          origins.map(({ origin, icon }) => (
            <Touchable
              key={origin}
              label={t(`photos.${origin}`)}
              testID={`photo-from-${origin}`}
              disabled={!online}
              onPress={() => void upload.add(origin, room)}
              style={styles.tile}
            >
              <Icon icon={icon} />
              <Text variant="tab" color="secondary" align="center">
                {t(`photos.${origin}`)}
              </Text>
            </Touchable>
          ))}
      </Row>
      {upload.denied && (
        <Notice text={t('photos.denied')} testID="photos-denied">
          {Platform.OS !== 'web' && (
            <Link
              label={t('photos.openSettings')}
              color="ink"
              testID="photos-settings"
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.photo,
    minHeight: size.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  remove: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.ink },
});
