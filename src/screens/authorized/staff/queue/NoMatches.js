import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/view/EmptyState';

const NoMatches = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('staff.queue.noMatches.title')}
      message={t('staff.queue.noMatches.message')}
    />
  );
};

export default NoMatches;
