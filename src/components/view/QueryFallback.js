import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/RequestError';
import useIsOnline from '../../hooks/useIsOnline';
import EmptyState from './EmptyState';
import LoadingPlaceholder from './LoadingPlaceholder';

/** The offline, error or loading state of a query that has no data. */
const QueryFallback = ({ query, placeholderShape }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="error"
        title={t('common.errors.title')}
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        onAction={query.refetch}
      />
    );
  }
  return <LoadingPlaceholder shape={placeholderShape} />;
};

export default QueryFallback;
