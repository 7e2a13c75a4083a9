import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSellerListQuery, useSellerQuery } from '../../../api/offers';
import EmptyState from '../../../components/view/EmptyState';
import PagedList from '../../../components/view/PagedList';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SegmentedTabs from '../../../components/view/SegmentedTabs';
import { palette, radius } from '../../../styles/theme';
import OfferCard from './OfferCard';
import SellerProfileCard from './SellerProfileCard';
import SellerRatingCard from './SellerRatingCard';

const TABS = {
  offers: {
    renderItem: ({ item }) => <OfferCard offer={item} />,
    placeholderShape: 'productList',
    emptyIcon: 'tag-outline',
  },
  ratings: {
    renderItem: ({ item }) => <SellerRatingCard rating={item} />,
    placeholderShape: 'list',
    emptyIcon: 'star-outline',
  },
};

const SellerScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState('offers');
  const sellerQuery = useSellerQuery(params.pharmacyId);
  const listQuery = useSellerListQuery(params.pharmacyId, tabName);
  const { renderItem, placeholderShape, emptyIcon } = TABS[tabName];

  if (!sellerQuery.data) {
    return (
      <ScreenLayout title={t('offers.seller.title')}>
        <QueryContent query={sellerQuery}>
          {() => (
            <EmptyState
              icon="store-off-outline"
              tone="neutral"
              title={t('offers.seller.removed')}
              message={t('offers.seller.removedHint')}
              actionLabel={t('offers.browse')}
              onAction={() => navigation.replace('Search')}
            />
          )}
        </QueryContent>
      </ScreenLayout>
    );
  }

  const header = (
    <>
      <SellerProfileCard profile={sellerQuery.data} />
      <View style={styles.tabs}>
        <SegmentedTabs
          options={Object.keys(TABS).map(value => ({
            value,
            label: t(`offers.seller.tabs.${value}`),
          }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout title={t('offers.seller.title')} isScrollable={false}>
      <PagedList
        query={listQuery}
        header={header}
        emptyState={
          <EmptyState
            icon={emptyIcon}
            title={t(`offers.seller.empty.${tabName}`)}
          />
        }
        renderItem={renderItem}
        placeholderShape={placeholderShape}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  tabs: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
});

export default SellerScreen;
