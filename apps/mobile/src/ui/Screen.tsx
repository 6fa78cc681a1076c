import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../store/connection';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Page, type PageProps } from './Page';

interface ScreenProps extends PageProps {
  /** Without one the screen has no header. */
  title?: string;
  caption?: string | undefined;
  /** IconButtons or a StatusChip at the end of the header. */
  actions?: ReactNode;
  /** Replaces what the back button does. Every screen on top of another has the button. */
  onBack?: () => void;
}

export function Screen({ title, caption, actions, onBack, ...page }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const navigation = useContext(NavigationContext);
  const isTab = navigation?.getState().type === 'tab';
  // Names the browser's tab and history entry. A tab screen goes by its label.
  useEffect(() => {
    if (!isTab) navigation?.setOptions({ title });
  }, [navigation, isTab, title]);
  const goBack = onBack ?? (!isTab && navigation?.canGoBack() && (() => navigation.goBack()));
  const back = goBack && (
    <IconButton icon={ArrowLeft} label={t('ui.back')} testID="back" onPress={goBack} />
  );
  return (
    <Page
      {...page}
      aboveTabs={isTab}
      header={
        title !== undefined && (
          <Header title={title} caption={caption} leading={back} actions={actions} />
        )
      }
      pinned={
        (!online || Boolean(page.pinned)) && (
          <>
            {!online && (
              <Notice
                tone="warning"
                icon={WifiOff}
                text={t('ui.offline')}
                testID="offline-banner"
              />
            )}
            {page.pinned}
          </>
        )
      }
    />
  );
}
