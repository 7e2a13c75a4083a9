import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/view/EmptyState';

const NoMatchingListings = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('listings.noMatches.title')}
      message={t('listings.noMatches.message')}
    />
  );
};

export default NoMatchingListings;
