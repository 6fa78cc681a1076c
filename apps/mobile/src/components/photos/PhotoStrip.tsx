import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullModal, Row, Segmented, Touchable } from '../../ui';
import { Photo } from './Photo';

/** A record's photos as small squares, each of which opens full size. */
export function PhotoStrip({ urls }: { urls: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<string>();
  if (urls.length === 0) return null;

  const name = (url: string): string => t('photos.numbered', { number: urls.indexOf(url) + 1 });
  return (
    <Row wrap testID="photo-strip">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          label={name(url)}
          testID={`open-photo-${index + 1}`}
          onPress={() => setOpened(url)}
        >
          <Photo url={url} label={name(url)} />
        </Touchable>
      ))}
      {opened !== undefined && (
        <FullModal
          open
          title={name(opened)}
          testID="photo-viewer"
          width="wide"
          scroll={false}
          onClose={() => setOpened(undefined)}
          footer={
            urls.length > 1 && (
              <Segmented
                label={t('photos.label', { count: urls.length })}
                testID="photo-viewer-page"
                options={urls.map((_, index) => ({ value: index, label: String(index + 1) }))}
                value={urls.indexOf(opened)}
                onChange={(index) => setOpened(urls[index])}
              />
            )
          }
        >
          <Photo url={opened} label={name(opened)} frame="whole" />
        </FullModal>
      )}
    </Row>
  );
}
