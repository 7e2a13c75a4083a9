import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/view/EmptyState';
import UnofferedProducts from '../stockAlerts/UnofferedProducts';
import EmptyMarket from './EmptyMarket';
import { countFilters } from './useFilterDefinitions';

/** Offers to remove whatever narrows the search: first the filters, then the text. */
const NoSearchResults = ({ text, filters, onClearFilters, onClearText }) => {
  const { t } = useTranslation();

  if (countFilters(filters) > 0) {
    return (
      <EmptyState
        icon="filter-remove-outline"
        title={t('search.empty.filteredTitle')}
        message={t('search.empty.filteredMessage')}
        actionLabel={t('search.empty.clearFilters')}
        onAction={onClearFilters}
      />
    );
  }
  if (text === '') {
    return <EmptyMarket />;
  }
  const emptyState = (
    <EmptyState
      icon="magnify"
      title={t('search.empty.title', { text })}
      message={t('search.empty.message')}
      actionLabel={t('search.empty.clearText')}
      onAction={onClearText}
    />
  );
  return <UnofferedProducts text={text} fallback={emptyState} />;
};

export default NoSearchResults;
