import { NavigationContext } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../store/connection';
import { isGone } from '../store/saved';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export interface Request {
  error?: { message?: string; status?: number } | undefined;
  refetch: () => unknown;
}

interface LoadedProps<Data> {
  query: Request & { data?: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Shows a record once it is there, and until then why it is not. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  return query.data === undefined ? <Pending query={query} /> : children(query.data);
}

/** Asking again would get the same answer, so the only way on is back. */
function Gone(): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <EmptyState
      testID="not-found"
      icon={SearchX}
      title={t('ui.notFound')}
      caption={t('ui.notFoundWhy')}
    >
      {navigation?.canGoBack() && (
        <Button
          variant="second"
          label={t('ui.goBack')}
          testID="go-back"
          onPress={() => navigation.goBack()}
        />
      )}
    </EmptyState>
  );
}

/** What stands in for data that has not come: a spinner, or the failure and what to do about it. */
export function Pending({ query }: { query: Request }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!query.error) return <Spinner />;
  if (isGone(query.error)) return <Gone />;
  return (
    <EmptyState
      testID="load-failed"
      icon={online ? CloudAlert : WifiOff}
      title={t(online ? 'ui.loadFailed' : 'ui.noConnection')}
      caption={online ? query.error.message : t('ui.nothingSaved')}
    >
      <Button
        variant="second"
        label={t('ui.retry')}
        testID="retry"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
