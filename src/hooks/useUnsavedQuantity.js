import { useState } from 'react';

/**
 * Returns `[unsavedQty, changeQty]` for a `mutation` that saves a quantity. `unsavedQty` is the
 * latest requested value until its request settles, and otherwise null.
 */
const useUnsavedQuantity = mutation => {
  const [unsavedQty, setUnsavedQty] = useState(null);

  const changeQty = qty => {
    setUnsavedQty(qty);
    // Only the callback of the latest call runs.
    mutation.mutate(qty, { onSettled: () => setUnsavedQty(null) });
  };

  return [unsavedQty, changeQty];
};

export default useUnsavedQuantity;
