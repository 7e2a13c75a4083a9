import { useTranslation } from 'react-i18next';
import EmptyState from '../components/view/EmptyState';

/** Replaces the app after a render error. */
const RecoveryScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('common.recovery.title')}
      message={t('common.recovery.message')}
      actionLabel={t('common.recovery.action')}
      onAction={resetErrorBoundary}
    />
  );
};

export default RecoveryScreen;
