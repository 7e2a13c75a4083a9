import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStockAlertsQuery } from '../../../api/stockAlerts';
import ProductPickerSheet from '../../../components/modals/ProductPickerSheet';
import ActionButton from '../../../components/view/ActionButton';
import EmptyState from '../../../components/view/EmptyState';
import PagedList from '../../../components/view/PagedList';
import ScreenLayout from '../../../components/view/ScreenLayout';
import FollowSheet from './FollowSheet';
import StockAlertCard from './StockAlertCard';

const StockAlertsScreen = () => {
  const { t } = useTranslation();
  const query = useStockAlertsQuery();
  const [isPicking, setIsPicking] = useState(false);
  const [editedProduct, setEditedProduct] = useState(null);

  return (
    <ScreenLayout
      title={t('stockAlerts.title')}
      isScrollable={false}
      footer={
        <ActionButton
          requiresNetwork
          icon="bell-plus-outline"
          label={t('stockAlerts.add')}
          onPress={() => setIsPicking(true)}
        />
      }
    >
      <PagedList
        query={query}
        placeholderShape="productList"
        renderItem={({ item }) => (
          <StockAlertCard alert={item} onEdit={setEditedProduct} />
        )}
        emptyState={
          <EmptyState
            icon="bell-ring"
            title={t('stockAlerts.empty.title')}
            message={t('stockAlerts.empty.message')}
          />
        }
      />
      {isPicking && (
        <ProductPickerSheet
          onSelect={setEditedProduct}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedProduct && (
        <FollowSheet
          products={[editedProduct]}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default StockAlertsScreen;
