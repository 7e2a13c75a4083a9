import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOfferSearchQuery } from '../../../api/offers';
import ScanButton from '../../../components/form/ScanButton';
import SearchField from '../../../components/form/SearchField';
import LoadingPlaceholder from '../../../components/view/LoadingPlaceholder';
import PagedList from '../../../components/view/PagedList';
import ScreenLayout from '../../../components/view/ScreenLayout';
import { formatGtin } from '../../../utils/gtin';
import FilterBar from './FilterBar';
import NoSearchResults from './NoSearchResults';
import OfferCard from './OfferCard';
import RecentSearches from './RecentSearches';
import ResultSummary from './ResultSummary';
import SortSheet from './SortSheet';
import useRecentSearches from './useRecentSearches';

/** Route parameters, all optional: `query`, `category`, `sort` and `shouldFocus`. */
const OfferSearchScreen = ({ route: { params: routeParams = {} } }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(routeParams.query ?? '');
  // Incremented to show a text that was not typed.
  const [fieldKey, setFieldKey] = useState(0);
  const [filters, setFilters] = useState({ category: routeParams.category });
  const [sort, setSort] = useState(routeParams.sort ?? 'relevance');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { recentSearches, saveSearch, clearSearches } = useRecentSearches();
  const params = useMemo(
    () => ({ q: text || undefined, ...filters, sort }),
    [text, filters, sort],
  );
  const query = useOfferSearchQuery(params);
  const firstPage = query.data?.pages[0];
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [params]);

  const replaceText = nextText => {
    setText(nextText);
    setFieldKey(fieldKey + 1);
  };

  const openSortSheet = () => {
    Keyboard.dismiss();
    setIsSortSheetOpen(true);
  };

  const handleOpenOffer = useCallback(() => {
    Keyboard.dismiss();
    saveSearch(text);
  }, [saveSearch, text]);

  const searchField = (
    <SearchField
      key={fieldKey}
      placeholder={t('search.placeholder')}
      defaultValue={text}
      onSearch={setText}
      onSubmitEditing={event => saveSearch(event.nativeEvent.text.trim())}
      autoFocus={routeParams.shouldFocus && fieldKey === 0}
      trailing={
        <ScanButton onScan={({ gtin }) => replaceText(formatGtin(gtin))} />
      }
    />
  );

  const listHeader = (
    <>
      {text === '' && recentSearches.length > 0 && (
        <RecentSearches
          texts={recentSearches}
          onSelect={replaceText}
          onClear={clearSearches}
        />
      )}
      {firstPage?.result_count > 0 && (
        <ResultSummary
          page={firstPage}
          isOutdated={query.isPlaceholderData}
          sort={sort}
          onPressSort={openSortSheet}
        />
      )}
    </>
  );

  // The previous search's empty result says nothing about this one.
  const emptyState = query.isPlaceholderData ? (
    <LoadingPlaceholder shape="productList" />
  ) : (
    <NoSearchResults
      text={text}
      filters={filters}
      onClearFilters={() => setFilters({})}
      onClearText={() => replaceText('')}
    />
  );

  return (
    <ScreenLayout
      headerContent={searchField}
      subheader={<FilterBar filters={filters} onChange={setFilters} />}
      isScrollable={false}
    >
      <PagedList
        ref={listRef}
        query={query}
        header={listHeader}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <OfferCard offer={item} onOpen={handleOpenOffer} />
        )}
        placeholderShape="productList"
        keyboardDismissMode="on-drag"
      />
      {isSortSheetOpen && (
        <SortSheet
          value={sort}
          onSelect={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default OfferSearchScreen;
