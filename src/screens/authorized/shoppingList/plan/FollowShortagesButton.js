import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFollowed } from '../../../../api/stockAlerts';
import LinkButton from '../../../../components/view/LinkButton';
import StatusChip from '../../../../components/view/StatusChip';
import FollowSheet from '../../stockAlerts/FollowSheet';

/** Sets stock alerts for those of `products` that have none. */
const FollowShortagesButton = ({ products }) => {
  const { t } = useTranslation();
  const isFollowed = useIsFollowed();
  const [sheetProducts, setSheetProducts] = useState(null);
  const newProducts = products.filter(product => !isFollowed(product.id));

  return (
    <>
      {newProducts.length > 0 ? (
        <LinkButton
          label={t('shoppingList.plan.shortage.follow')}
          requiresNetwork
          onPress={() => setSheetProducts(newProducts)}
        />
      ) : (
        <StatusChip tone="success" label={t('stockAlerts.following')} />
      )}
      {sheetProducts && (
        <FollowSheet
          products={sheetProducts}
          onClose={() => setSheetProducts(null)}
        />
      )}
    </>
  );
};

export default FollowShortagesButton;
