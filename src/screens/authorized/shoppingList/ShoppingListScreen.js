import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  useIsListSaving,
  useShoppingListQuery,
} from '../../../api/shoppingList';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import EmptyState from '../../../components/view/EmptyState';
import QueryFallback from '../../../components/view/QueryFallback';
import RefetchErrorNotice from '../../../components/view/RefetchErrorNotice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import useRefreshControl from '../../../hooks/useRefreshControl';
import { spacing } from '../../../styles/theme';
import AddProductActions from './AddProductActions';
import ListLine from './ListLine';
import ListSheets from './ListSheets';
import ListSummary from './ListSummary';

const getLineKey = line => line.product.id;

const renderLine = ({ item }) => (
  <Card padding="md">
    <ListLine line={item} />
  </Card>
);

const ShoppingListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useShoppingListQuery();
  const isSaving = useIsListSaving();
  const refreshControl = useRefreshControl(query.refetch);
  const [sheetName, setSheetName] = useState(null);
  const list = query.data;
  const hasLines = Boolean(list?.lines.length);

  const header = list && (
    <Column gap="md">
      {query.isRefetchError && (
        <RefetchErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      <AddProductActions onOpenSheet={setSheetName} />
      {hasLines && <ListSummary list={list} onOpenSheet={setSheetName} />}
    </Column>
  );

  const emptyState = list ? (
    <EmptyState
      icon="clipboard-list-outline"
      title={t('shoppingList.empty.title')}
      message={t('shoppingList.empty.message')}
    />
  ) : (
    <QueryFallback query={query} placeholderShape="list" />
  );

  const footer = hasLines && (
    <ActionButton
      label={t('shoppingList.findPlan')}
      requiresNetwork
      isLoading={isSaving}
      onPress={() => navigation.navigate('PurchasePlan')}
    />
  );

  return (
    <ScreenLayout
      title={t('shoppingList.title')}
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        data={list?.lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <ListSheets
        name={sheetName}
        list={list}
        onClose={() => setSheetName(null)}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default ShoppingListScreen;
