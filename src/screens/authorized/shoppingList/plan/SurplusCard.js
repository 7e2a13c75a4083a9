import { useTranslation } from 'react-i18next';
import IconTile from '../../../../components/icons/IconTile';
import Card from '../../../../components/view/Card';
import Divider from '../../../../components/view/Divider';
import ListRow from '../../../../components/view/ListRow';
import ProductRow from '../../../../components/view/ProductRow';

/** The products of which the plan buys more than the list asks for. */
const SurplusCard = ({ surpluses }) => {
  const { t } = useTranslation();
  if (surpluses.length === 0) {
    return null;
  }
  return (
    <Card gap="sm" padding="md">
      <ListRow
        title={t('shoppingList.plan.surplus.title', {
          count: surpluses.length,
        })}
        subtitle={t('shoppingList.plan.surplus.reason')}
        leading={<IconTile name="tag-plus-outline" tone="success" size={40} />}
      />
      <Divider />
      {surpluses.map(
        ({ product, listed_qty: listed, planned_qty: planned }) => (
          <ProductRow
            key={product.id}
            product={product}
            subtitle={t('shoppingList.plan.surplus.quantities', {
              listed,
              planned,
            })}
          />
        ),
      )}
    </Card>
  );
};

export default SurplusCard;
