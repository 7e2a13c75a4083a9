import { useState } from 'react';
import {
  useChangeListQuantity,
  useRemoveListLine,
} from '../../../api/shoppingList';
import useIsOnline from '../../../hooks/useIsOnline';
import ProductQuantity from './ProductQuantity';

/** The quantity on screen follows the taps at once, and returns to the server's if saving fails. */
const ListLine = ({ line }) => {
  const isOnline = useIsOnline();
  const changeQuantity = useChangeListQuantity(line.product.id);
  const removeLine = useRemoveListLine(line.product.id);
  const [unsavedQty, setUnsavedQty] = useState(null);

  const handleChange = qty => {
    setUnsavedQty(qty);
    // Only the callback of the latest call runs.
    changeQuantity.mutate(qty, { onSettled: () => setUnsavedQty(null) });
  };

  return (
    <ProductQuantity
      product={line.product}
      qty={unsavedQty ?? line.qty}
      disabled={!isOnline || removeLine.isPending}
      onChange={handleChange}
      onRemove={removeLine.mutate}
    />
  );
};

export default ListLine;
