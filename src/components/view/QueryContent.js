import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import FadeInView from './FadeInView';
import QueryFallback from './QueryFallback';
import RefetchErrorNotice from './RefetchErrorNotice';

/** Renders `children(data)`, or the query's loading, error or offline state. */
const QueryContent = ({ query, placeholderShape = 'detail', children }) => {
  if (query.data === undefined) {
    return <QueryFallback query={query} placeholderShape={placeholderShape} />;
  }
  return (
    <FadeInView style={styles.content}>
      {query.isRefetchError && (
        <RefetchErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      {children(query.data)}
    </FadeInView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});

export default QueryContent;
