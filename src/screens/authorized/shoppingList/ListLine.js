import { useChangeListQuantity, useRemoveListLine } from '../../../api/shoppingList';
import useIsOnline from '../../../hooks/useIsOnline';
import ProductQuantity from './ProductQuantity';

/** The quantity on screen follows the taps at once, and returns to the server's if saving fails. */
const ListLine = ({ line }) => {
  const isOnline = useIsOnline();
  const changeQuantity = useChangeListQuantity(line.product.id);
  const removeLine = useRemoveListLine(line.product.id);

  return (
    <ProductQuantity
      product={line.product}
      qty={changeQuantity.isPending ? changeQuantity.variables : line.qty}
      disabled={!isOnline || removeLine.isPending}
      onChange={changeQuantity.mutate}
      onRemove={removeLine.mutate}
    />
  );
};

export default ListLine;
