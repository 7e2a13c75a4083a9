import { useState } from 'react';

/**
 * Returns `[expandedItem, expandItem]` for a paged `query`. The first item starts expanded, also
 * after `searchText` changes. When the expanded item leaves the list, its successor expands.
 */
const useExpandedItem = (query, searchText) => {
  const [selection, setSelection] = useState(null);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const { id, index = 0 } =
    selection?.searchText === searchText ? selection : {};
  const expandedItem =
    items.find(item => item.id === id) ??
    items[Math.min(index, items.length - 1)];

  const expandItem = item =>
    setSelection({ id: item.id, index: items.indexOf(item), searchText });

  // Following the id keeps the item expanded while other agents clear the items above it.
  if (
    expandedItem &&
    !query.isPlaceholderData &&
    (expandedItem.id !== id || items.indexOf(expandedItem) !== index)
  ) {
    expandItem(expandedItem);
  }

  return [expandedItem, expandItem];
};

export default useExpandedItem;
