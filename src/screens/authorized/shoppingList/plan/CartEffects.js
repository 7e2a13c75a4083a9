import { useTranslation } from 'react-i18next';
import { listPlanLines } from '../../../../api/shoppingList';
import Notice from '../../../../components/view/Notice';

/** Says what accepting the plan does to the lines that the cart holds already. */
const CartEffects = ({ plan }) => {
  const { t } = useTranslation();
  const keptCount = listPlanLines(plan).filter(line => line.is_kept).length;
  const replacedLines = plan.replaced_lines.map(line =>
    t('shoppingList.plan.replacedLine', {
      name: line.product.name,
      qty: line.qty,
      seller: line.seller_name,
    }),
  );

  return (
    <>
      {keptCount > 0 && (
        <Notice
          icon="cart-outline"
          message={t('shoppingList.plan.kept', { count: keptCount })}
        />
      )}
      {replacedLines.length > 0 && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title={t('shoppingList.plan.replaced', {
            count: replacedLines.length,
          })}
          message={replacedLines.join('\n')}
        />
      )}
    </>
  );
};

export default CartEffects;
