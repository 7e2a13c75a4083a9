import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingsQuery } from '../../../api/listings';
import ActionButton from '../../../components/view/ActionButton';
import Column from '../../../components/view/Column';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import PagedList from '../../../components/view/PagedList';
import Row from '../../../components/view/Row';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SectionHeading from '../../../components/view/SectionHeading';
import WalletSummaryCard from '../wallet/WalletSummaryCard';
import ListingCard from './ListingCard';
import ListingFilters, { countListings } from './ListingFilters';
import ListingMenuSheet from './ListingMenuSheet';
import NoMatchingListings from './NoMatchingListings';
import SellingShortcut from './SellingShortcut';

const SellingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({});
  const [menuListing, setMenuListing] = useState(null);
  const query = useListingsQuery(filter);
  const firstPage = query.data?.pages[0];
  const hasNoListings =
    !filter.q &&
    !filter.status &&
    !query.isPlaceholderData &&
    firstPage !== undefined &&
    countListings(firstPage.counts) === 0;

  const handleCreate = () => navigation.navigate('ListingEditor');
  const handleEdit = useCallback(
    listing => navigation.navigate('ListingEditor', { offerId: listing.id }),
    [navigation],
  );

  const selectButton = (
    <LinkButton
      label={t('listings.selection.open')}
      disabled={!firstPage?.items.length}
      onPress={() => navigation.navigate('ListingSelection', { filter })}
    />
  );

  const header = (
    <Column gap="md">
      <WalletSummaryCard />
      <Row gap="md" align="stretch">
        <SellingShortcut
          icon="barcode-scan"
          label={t('listings.scanAndList')}
          onPress={() =>
            navigation.navigate('ListingEditor', { shouldScan: true })
          }
        />
        <SellingShortcut
          icon="file-table-outline"
          label={t('stockImport.title')}
          onPress={() => navigation.navigate('StockImport')}
        />
      </Row>
      {!hasNoListings && (
        <Column>
          <SectionHeading title={t('listings.title')} action={selectButton} />
          <ListingFilters
            filter={filter}
            counts={firstPage?.counts}
            onChange={changes =>
              setFilter(current => ({ ...current, ...changes }))
            }
          />
        </Column>
      )}
    </Column>
  );

  const emptyState = hasNoListings ? (
    <EmptyState
      icon="tag-plus"
      title={t('listings.empty.title')}
      message={t('listings.empty.message')}
      actionLabel={t('listings.empty.action')}
      onAction={handleCreate}
    />
  ) : (
    <NoMatchingListings />
  );

  return (
    <ScreenLayout
      title={t('common.tabs.selling')}
      isScrollable={false}
      headerAction={
        <ActionButton
          isCompact
          icon="plus"
          label={t('listings.newListing')}
          onPress={handleCreate}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        emptyState={emptyState}
        placeholderShape="productList"
        renderItem={({ item }) => (
          <ListingCard
            listing={item}
            onPress={handleEdit}
            onOpenMenu={setMenuListing}
          />
        )}
      />
      {menuListing && (
        <ListingMenuSheet
          listing={menuListing}
          onClose={() => setMenuListing(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default SellingScreen;
