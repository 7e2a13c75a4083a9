import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAddListLines } from '../../../../api/shoppingList';
import ActionButton from '../../../../components/view/ActionButton';
import Card from '../../../../components/view/Card';
import LabeledValue from '../../../../components/view/LabeledValue';
import LinkButton from '../../../../components/view/LinkButton';
import Row from '../../../../components/view/Row';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import { showSuccessToast } from '../../../../components/view/ToastHost';
import { spacing } from '../../../../styles/theme';
import MatchCard from './MatchCard';

// An uncertain row has no product until the buyer picks one or skips it.
const createRow = (match, index) => ({
  key: String(index),
  match,
  product: match.status === 'matched' ? match.candidates[0] : null,
  qty: match.qty,
  isSkipped: false,
});

const createRows = matches => {
  const rows = matches.map(createRow);
  return [
    ...rows.filter(row => !row.product),
    ...rows.filter(row => row.product),
  ];
};

const isUnresolved = row =>
  !row.product && !row.isSkipped && row.match.candidates.length > 0;

/** Lists the rows without a product first. Nothing is added while a row is unresolved. */
const MatchReview = ({ matches, onEditText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addLines = useAddListLines();
  const [rows, setRows] = useState(() => createRows(matches));

  const lines = rows
    .filter(row => row.product)
    .map(row => ({ product_id: row.product.id, qty: row.qty }));
  const unresolvedCount = rows.filter(isUnresolved).length;

  const changeRow = (key, changes) =>
    setRows(previous =>
      previous.map(row => (row.key === key ? { ...row, ...changes } : row)),
    );

  const handleSuccess = () => {
    showSuccessToast(t('shoppingList.added', { count: lines.length }));
    navigation.popTo('ShoppingList');
  };

  const header = (
    <Card>
      <Row>
        <LabeledValue
          variant="price"
          label={t('shoppingList.review.ready')}
          value={lines.length}
        />
        <LabeledValue
          variant="price"
          label={t('shoppingList.review.questions')}
          value={unresolvedCount}
          color={unresolvedCount > 0 ? 'statusWarning' : undefined}
        />
        <LabeledValue
          variant="price"
          label={t('shoppingList.review.omitted')}
          value={rows.length - lines.length - unresolvedCount}
        />
      </Row>
    </Card>
  );

  const footer = (
    <ActionButton
      label={
        unresolvedCount > 0
          ? t('shoppingList.review.unanswered', { count: unresolvedCount })
          : t('shoppingList.review.add', { count: lines.length })
      }
      requiresNetwork
      disabled={unresolvedCount > 0 || lines.length === 0}
      isLoading={addLines.isPending}
      onPress={() => addLines.mutate(lines, { onSuccess: handleSuccess })}
    />
  );

  return (
    <ScreenLayout
      title={t('shoppingList.review.title')}
      headerAction={
        <LinkButton
          label={t('shoppingList.review.editText')}
          onPress={onEditText}
        />
      }
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <MatchCard
            row={item}
            onChange={changes => changeRow(item.key, changes)}
          />
        )}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

export default MatchReview;
