import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Divider from '../../../components/view/Divider';
import ListRow from '../../../components/view/ListRow';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';
import { countDaysUntil } from '../../../utils/dates';
import { formatOrderNumber } from '../../../utils/text';
import PayoutStatusChip from './PayoutStatusChip';

// An older date shows its year.
const RECENT_DAY_COUNT = 300;

/** Consecutive rows form one card. */
const PayoutRow = ({ payout, state, isFirst, isLast, onPress }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const date = payout.sent_at ?? payout.scheduled_for;
  const isRecent = countDaysUntil(date) > -RECENT_DAY_COUNT;

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        title={formatDate(date, isRecent ? 'day' : 'dayAndYear')}
        subtitle={t('wallet.order', {
          number: formatOrderNumber(payout.order.number),
        })}
        onPress={onPress}
        trailing={
          <Row>
            <PayoutStatusChip state={state} />
            <Typography
              variant="bodyStrong"
              align="right"
              style={styles.amount}
            >
              {formatKurus(payout.amount_kurus)}
            </Typography>
          </Row>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: palette.surface,
  },
  first: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  amount: { minWidth: 78 },
});

export default PayoutRow;
