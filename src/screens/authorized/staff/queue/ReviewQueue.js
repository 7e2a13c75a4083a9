import { Fragment } from 'react';
import Card from '../../../../components/view/Card';
import Divider from '../../../../components/view/Divider';
import PagedList from '../../../../components/view/PagedList';
import useExpandedItem from './useExpandedItem';

/** A list with one expanded item. `renderSummary` receives `(item, isExpanded)`. */
const ReviewQueue = ({
  query,
  searchText = '',
  renderSummary,
  renderDetails,
  ...listProps
}) => {
  const [expandedItem, expandItem] = useExpandedItem(query, searchText);

  const renderItem = ({ item }) =>
    item === expandedItem ? (
      <Card>
        {renderSummary(item, true)}
        <Divider />
        {/* A new version closes the sheets that were opened for the previous one. */}
        <Fragment key={item.version}>{renderDetails(item)}</Fragment>
      </Card>
    ) : (
      <Card aria-expanded={false} onPress={() => expandItem(item)}>
        {renderSummary(item, false)}
      </Card>
    );

  return <PagedList query={query} renderItem={renderItem} {...listProps} />;
};

export default ReviewQueue;
