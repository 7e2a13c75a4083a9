import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/member';
import { useOrdersQuery } from '../../../api/orders';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import PagedList from '../../../components/view/PagedList';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SegmentedTabs from '../../../components/view/SegmentedTabs';
import PickListCard from '../orderDocuments/PickListCard';
import OrderStatusFilter from './OrderStatusFilter';
import OrderSummaryCard from './OrderSummaryCard';

const SIDES = ['buying', 'selling'];
const EMPTY_STATE_TABS = { buying: 'Home', selling: 'Selling' };

const renderOrder = ({ item }) => <OrderSummaryCard order={item} />;

const OrderHistoryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { side = 'buying', status } = route.params ?? {};
  const query = useOrdersQuery(side, status);
  const hasSaleToShip =
    side === 'selling' &&
    query.data?.pages.some(page =>
      page.items.some(order => order.status === 'paid'),
    );
  // A suspended member has no tabs to go to.
  const canTrade = useMember().status === 'approved';

  const selectStatus = nextStatus =>
    navigation.setParams({ status: nextStatus });

  const emptyState = status ? (
    <EmptyState
      icon="filter-variant"
      tone="neutral"
      title={t('orders.list.noMatches', {
        status: t(`orders.status.${status}`),
      })}
      actionLabel={t('orders.list.showAll')}
      onAction={() => selectStatus(undefined)}
    />
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title={t(`orders.list.emptyTitle.${side}`)}
      message={t(`orders.list.emptyMessage.${side}`)}
      actionLabel={t(`orders.list.emptyAction.${side}`)}
      onAction={
        canTrade ? () => navigation.navigate(EMPTY_STATE_TABS[side]) : undefined
      }
    />
  );

  return (
    <ScreenLayout
      isScrollable={false}
      title={t('common.tabs.orders')}
      headerAction={
        canTrade &&
        side === 'selling' && (
          <LinkButton
            label={t('orders.list.myListings')}
            onPress={() => navigation.navigate('Selling')}
          />
        )
      }
      subheader={
        <SegmentedTabs
          options={SIDES.map(value => ({
            value,
            label: t(`orders.side.${value}`),
          }))}
          value={side}
          onChange={nextSide =>
            navigation.setParams({ side: nextSide, status: undefined })
          }
        />
      }
    >
      <OrderStatusFilter
        key={side}
        side={side}
        value={status}
        onChange={selectStatus}
      />
      <PagedList
        key={`${side}:${status}`}
        query={query}
        header={hasSaleToShip && <PickListCard />}
        renderItem={renderOrder}
        emptyState={emptyState}
        placeholderShape="productList"
      />
    </ScreenLayout>
  );
};

export default OrderHistoryScreen;
