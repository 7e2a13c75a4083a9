import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/view/EmptyState';

const EmptyQueue = ({ title }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={title}
      message={t('staff.queue.emptyMessage')}
    />
  );
};

export default EmptyQueue;
