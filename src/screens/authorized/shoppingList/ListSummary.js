import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClearList, useSetMinShelfLife } from '../../../api/shoppingList';
import IconTile from '../../../components/icons/IconTile';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import OptionSheet from '../../../components/modals/OptionSheet';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import SectionHeading from '../../../components/view/SectionHeading';
import useIsOnline from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/theme';

const SHELF_LIFE_MONTHS = [0, 3, 6, 9, 12, 18, 24];

/** The list's minimum shelf life, its size, and the action that clears it. */
const ListSummary = ({ list }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setMinShelfLife = useSetMinShelfLife();
  const clearList = useClearList();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const formatMonths = count =>
    count === 0
      ? t('shoppingList.shelfLife.any')
      : t('shoppingList.shelfLife.months', { count });

  return (
    <Column gap="sm" style={styles.summary}>
      <Card padding="md">
        <ListRow
          title={t('shoppingList.shelfLife.title')}
          subtitle={formatMonths(list.min_shelf_life_months)}
          leading={<IconTile name="calendar-clock" tone="info" />}
          disabled={!isOnline}
          onPress={() => setOpenSheet('shelfLife')}
        />
      </Card>
      <SectionHeading
        title={t('shoppingList.productCount', { count: list.lines.length })}
        action={
          <LinkButton
            label={t('shoppingList.clear.action')}
            requiresNetwork
            onPress={() => setOpenSheet('clear')}
          />
        }
      />
      {openSheet === 'shelfLife' && (
        <OptionSheet
          title={t('shoppingList.shelfLife.title')}
          options={SHELF_LIFE_MONTHS.map(value => ({
            value,
            label: formatMonths(value),
          }))}
          value={list.min_shelf_life_months}
          onSelect={setMinShelfLife.mutate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'clear' && (
        <ConfirmationSheet
          isDestructive
          title={t('shoppingList.clear.title')}
          message={t('shoppingList.clear.message')}
          confirmLabel={t('shoppingList.clear.confirm')}
          mutation={clearList}
          onConfirm={clearList.mutate}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  // The link's touch area overlaps the list's own spacing.
  summary: { marginBottom: -spacing.sm },
});

export default ListSummary;
