import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Layer } from './Dialog';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Overlays } from './Overlays';
import { Page, type PageProps } from './Page';

interface FullModalProps extends PageProps {
  open: boolean;
  title: string;
  caption?: string;
  actions?: ReactNode;
  onClose: () => void;
}

/** A page over the screen, for a picker or a scanner. */
export function FullModal({
  open,
  title,
  caption,
  actions,
  onClose,
  ...page
}: FullModalProps): ReactNode {
  const { t } = useTranslation();
  if (!open) return null;
  const close = (
    <IconButton icon={X} label={t('ui.close')} testID={`${page.testID}-close`} onPress={onClose} />
  );
  return (
    <Layer label={title} onClose={onClose}>
      <Page
        {...page}
        header={<Header title={title} caption={caption} leading={close} actions={actions} />}
      />
      <Overlays />
    </Layer>
  );
}
