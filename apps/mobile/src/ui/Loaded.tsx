import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../store/connection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export interface Request {
  error?: { message?: string } | undefined;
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

/** What stands in for data that has not come: a spinner, or the failure with a way to retry. */
export function Pending({ query }: { query: Request }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!query.error) return <Spinner />;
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
