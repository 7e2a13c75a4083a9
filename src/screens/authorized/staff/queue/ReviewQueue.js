import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/view/Card';
import Divider from '../../../../components/view/Divider';
import PagedList from '../../../../components/view/PagedList';
import { spacing } from '../../../../styles/theme';

/**
 * A list with one expanded item: the first, or the one that the agent tapped. When that item
 * leaves the list, its successor expands. `renderSummary` receives `(item, isExpanded)`.
 */
const ReviewQueue = ({ query, renderSummary, renderDetails, ...listProps }) => {
  const [selection, setSelection] = useState({ id: null, index: 0 });
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const expandedItem =
    items.find(item => item.id === selection.id) ??
    items[Math.min(selection.index, items.length - 1)];
  const expandedIndex = items.indexOf(expandedItem);

  // Following the id keeps the item expanded while other agents clear the items above it.
  if (
    expandedItem &&
    (expandedItem.id !== selection.id || expandedIndex !== selection.index)
  ) {
    setSelection({ id: expandedItem.id, index: expandedIndex });
  }

  const renderItem = ({ item, index }) =>
    item === expandedItem ? (
      <Card>
        {renderSummary(item, true)}
        <Divider />
        {/* A new version closes the sheets that were opened for the previous one. */}
        <Fragment key={item.version}>{renderDetails(item)}</Fragment>
      </Card>
    ) : (
      <Card
        aria-expanded={false}
        style={styles.collapsed}
        onPress={() => setSelection({ id: item.id, index })}
      >
        {renderSummary(item, false)}
      </Card>
    );

  return <PagedList query={query} renderItem={renderItem} {...listProps} />;
};

const styles = StyleSheet.create({
  collapsed: { paddingVertical: spacing.md },
});

export default ReviewQueue;
