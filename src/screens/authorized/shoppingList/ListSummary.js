import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import LinkButton from '../../../components/view/LinkButton';
import ListRow from '../../../components/view/ListRow';
import SectionHeading from '../../../components/view/SectionHeading';
import useIsOnline from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/theme';
import formatShelfLife from './formatShelfLife';

/** The list's minimum shelf life, its size, and the action that clears it. */
const ListSummary = ({ list, onOpenSheet }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Column gap="sm" style={styles.summary}>
      <Card padding="md">
        <ListRow
          title={t('shoppingList.shelfLife.title')}
          subtitle={formatShelfLife(t, list.min_shelf_life_months)}
          leading={<IconTile name="calendar-clock" tone="info" />}
          disabled={!isOnline}
          onPress={() => onOpenSheet('shelfLife')}
        />
      </Card>
      <SectionHeading
        title={t('shoppingList.productCount', { count: list.lines.length })}
        action={
          <LinkButton
            label={t('shoppingList.clear.action')}
            requiresNetwork
            onPress={() => onOpenSheet('clear')}
          />
        }
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  // The link's touch area overlaps the list's own spacing.
  summary: { marginBottom: -spacing.sm },
});

export default ListSummary;
