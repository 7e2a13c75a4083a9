import { useTranslation } from 'react-i18next';
import { eraseStoredCache } from '../api/MemberQueryProvider';
import EmptyState from '../components/view/EmptyState';
import { useDeviceAdapters } from '../device/DeviceAdaptersContext';

/** Replaces the app after a render error. */
const RecoveryScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const { storage } = useDeviceAdapters();

  // A stored response that caused the error would cause it again, before any refetch.
  const handleReopen = () =>
    eraseStoredCache(storage).finally(resetErrorBoundary);

  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('common.recovery.title')}
      message={t('common.recovery.message')}
      actionLabel={t('common.recovery.action')}
      onAction={handleReopen}
    />
  );
};

export default RecoveryScreen;
