import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Divider from '../../../components/view/Divider';
import ListRow from '../../../components/view/ListRow';
import StatusChip from '../../../components/view/StatusChip';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';
import { getRowName, ROW_STATUSES } from './rows';

const describeStock = (t, formatters, row) => {
  const { number, stock, existing_offer: offer } = row;
  const { formatDate, formatInteger, formatKurus } = formatters;
  const formatChange = (field, formatValue) =>
    offer && offer[field] !== stock[field]
      ? `${formatValue(offer[field])} → ${formatValue(stock[field])}`
      : formatValue(stock[field]);

  return [
    t('stockImport.row.qty', {
      count: stock.qty_available,
      total: formatChange('qty_available', formatInteger),
    }),
    t('listings.card.expiry', {
      date: formatDate(stock.expiry_date, 'numericMonth'),
    }),
    formatChange('list_unit_price_kurus', formatKurus),
    stock.reserved_qty > 0 &&
      t('stockImport.row.reserved', {
        total: formatInteger(stock.reserved_qty),
      }),
    stock.batch === '' && t('stockImport.row.noBatch'),
    offer?.status === 'paused' && t('stockImport.row.staysPaused'),
    t('stockImport.row.title', { number }),
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Consecutive rows draw one card, since a virtualized list cannot wrap them in one. */
const PreviewRow = ({ row, isFirst, isLast, onPress }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const subtitle =
    row.problems.length > 0
      ? t('stockImport.row.problem', {
          number: row.number,
          message: row.problems.map(problem => problem.message).join(' '),
        })
      : describeStock(t, formatters, row);

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={styles.content}>
        <ListRow
          title={
            getRowName(row) ||
            t('stockImport.row.title', { number: row.number })
          }
          subtitle={subtitle}
          trailing={
            <View>
              <StatusChip
                tone={ROW_STATUSES[row.status].tone}
                label={t(`stockImport.status.${row.status}`)}
              />
            </View>
          }
          onPress={() => onPress(row)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, backgroundColor: palette.surface },
  content: { paddingVertical: spacing.sm },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

export default memo(PreviewRow);
