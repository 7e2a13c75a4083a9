import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingsQuery, useLoadListingIds } from '../../../../api/listings';
import LinkButton from '../../../../components/view/LinkButton';
import PagedList from '../../../../components/view/PagedList';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import { showSuccessToast } from '../../../../components/view/ToastHost';
import ListingCard from '../ListingCard';
import ListingFilters from '../ListingFilters';
import NoMatchingListings from '../NoMatchingListings';
import BulkActionBar from './BulkActionBar';
import PriceChangeSheet from './PriceChangeSheet';
import RefusalSheet from './RefusalSheet';
import StatusChangeSheet from './StatusChangeSheet';

const ListingSelectionScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const [selectedIds, setSelectedIds] = useState([]);
  const [action, setAction] = useState(null);
  const [partialResult, setPartialResult] = useState(null);
  const query = useListingsQuery(filter);
  const loadIds = useLoadListingIds();
  const count = selectedIds.length;
  const hasListings = query.data?.pages[0].items.length > 0;

  const handleToggle = useCallback(
    ({ id }) =>
      setSelectedIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );

  // An action must not reach listings that the filter hides.
  const handleFilterChange = changes => {
    loadIds.reset();
    setSelectedIds([]);
    setFilter(current => ({ ...current, ...changes }));
  };

  const handleResult = result => {
    setAction(null);
    if (result.refusals.length > 0) {
      setPartialResult(result);
      setSelectedIds(result.refusals.map(refusal => refusal.offer_id));
    } else {
      showSuccessToast(
        t(`listings.selection.done.${action}`, { total: result.applied_count }),
      );
      navigation.goBack();
    }
  };

  const headerAction =
    count > 0 ? (
      <LinkButton
        label={t('listings.selection.clear')}
        onPress={() => setSelectedIds([])}
      />
    ) : (
      <LinkButton
        requiresNetwork
        label={t('listings.selection.all')}
        disabled={!hasListings || loadIds.isPending}
        onPress={() => loadIds.mutate(filter, { onSuccess: setSelectedIds })}
      />
    );
  const ActionSheet =
    action === 'changePrices' ? PriceChangeSheet : StatusChangeSheet;

  return (
    <ScreenLayout
      title={
        count > 0
          ? t('listings.selection.count', { total: count })
          : t('listings.selection.title')
      }
      headerAction={headerAction}
      isScrollable={false}
      footer={<BulkActionBar disabled={count === 0} onPress={setAction} />}
    >
      <PagedList
        query={query}
        extraData={selectedIds}
        header={
          <ListingFilters
            filter={filter}
            counts={query.data?.pages[0].counts}
            onChange={handleFilterChange}
          />
        }
        emptyState={<NoMatchingListings />}
        placeholderShape="productList"
        renderItem={({ item }) => (
          <ListingCard
            listing={item}
            isSelected={selectedIds.includes(item.id)}
            onPress={handleToggle}
          />
        )}
      />
      {action && (
        <ActionSheet
          action={action}
          offerIds={selectedIds}
          onResult={handleResult}
          onClose={() => setAction(null)}
        />
      )}
      {partialResult && (
        <RefusalSheet
          result={partialResult}
          onClose={() => setPartialResult(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default ListingSelectionScreen;
