import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrdersQuery } from '../../../api/orders';
import BottomSheet from '../../../components/modals/BottomSheet';
import EmptyState from '../../../components/view/EmptyState';
import PagedList from '../../../components/view/PagedList';
import SegmentedTabs from '../../../components/view/SegmentedTabs';
import OrderRow from './OrderRow';

const OrderPickerSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const [side, setSide] = useState('buying');
  const query = useOrdersQuery(side);
  const sides = [
    { value: 'buying', label: t('support.order.buying') },
    { value: 'selling', label: t('support.order.selling') },
  ];

  const renderOrder = ({ item: order }) => (
    <OrderRow
      order={order}
      description={order.counterparty.name}
      onPress={() => {
        onClose();
        onSelect(order.id);
      }}
    />
  );

  return (
    <BottomSheet
      title={t('support.order.pickerTitle')}
      onClose={onClose}
      isScrollable={false}
    >
      <SegmentedTabs options={sides} value={side} onChange={setSide} />
      <PagedList
        query={query}
        placeholderShape="sheetList"
        renderItem={renderOrder}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t('support.order.none')}
          />
        }
        style={styles.list}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the tabs still while the list changes.
  list: { height: 400 },
});

export default OrderPickerSheet;
