import {
  useChangeListQuantity,
  useRemoveListLine,
} from '../../../api/shoppingList';
import useIsOnline from '../../../hooks/useIsOnline';
import useUnsavedQuantity from '../../../hooks/useUnsavedQuantity';
import ProductQuantity from './ProductQuantity';

const ListLine = ({ line }) => {
  const isOnline = useIsOnline();
  const [unsavedQty, changeQty] = useUnsavedQuantity(
    useChangeListQuantity(line.product.id),
  );
  const removeLine = useRemoveListLine(line.product.id);

  return (
    <ProductQuantity
      product={line.product}
      qty={unsavedQty ?? line.qty}
      disabled={!isOnline || removeLine.isPending}
      onChange={changeQty}
      onRemove={removeLine.mutate}
    />
  );
};

export default ListLine;
