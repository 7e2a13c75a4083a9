import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOrdersQuery } from '../../../api/orders';
import { useAddOrderToList } from '../../../api/shoppingList';
import Icon from '../../../components/icons/Icon';
import BottomSheet from '../../../components/modals/BottomSheet';
import EmptyState from '../../../components/view/EmptyState';
import PagedList from '../../../components/view/PagedList';
import { showSuccessToast } from '../../../components/view/ToastHost';
import { palette } from '../../../styles/theme';
import OrderRow from '../support/OrderRow';

const PastOrderSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const query = useOrdersQuery('buying');
  const addOrder = useAddOrderToList();

  const handleSuccess = () => {
    onClose();
    showSuccessToast(t('shoppingList.pastOrder.added'));
  };

  const renderOrder = ({ item: order }) => {
    const [firstLine, ...otherLines] = order.lines;
    const name = firstLine.product.name;
    const isAdding = addOrder.isPending && addOrder.variables === order.id;
    return (
      <OrderRow
        order={order}
        description={
          otherLines.length > 0
            ? t('shoppingList.pastOrder.products', {
                name,
                count: otherLines.length,
              })
            : name
        }
        trailing={
          isAdding ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <Icon name="plus" size={24} color="accentForeground" />
          )
        }
        disabled={addOrder.isPending}
        onPress={() => addOrder.mutate(order.id, { onSuccess: handleSuccess })}
      />
    );
  };

  return (
    <BottomSheet
      title={t('shoppingList.pastOrder.title')}
      error={addOrder.error}
      onClose={onClose}
      isScrollable={false}
    >
      <PagedList
        query={query}
        placeholderShape="sheetList"
        renderItem={renderOrder}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t('shoppingList.pastOrder.none')}
          />
        }
        style={styles.list}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ list: { height: 400 } });

export default PastOrderSheet;
