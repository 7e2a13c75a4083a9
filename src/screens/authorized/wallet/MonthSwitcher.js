import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../../components/view/Column';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';
import {
  getIstanbulNow,
  toIsoDate,
  toIstanbulDate,
} from '../../../utils/dates';

export const getCurrentMonth = () => toIsoDate(startOfMonth(getIstanbulNow()));

export const shiftMonth = (month, monthCount) =>
  toIsoDate(addMonths(toIstanbulDate(month), monthCount));

/** Months are ISO dates of their first day. `firstMonth` is undefined until it has loaded. */
const MonthSwitcher = ({ month, firstMonth, onChange }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Row style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        color="accentForeground"
        label={t('statements.previousMonth')}
        disabled={Boolean(firstMonth) && month <= firstMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Column fill>
        <Typography variant="heading" align="center" aria-live="polite">
          {formatDate(month, 'monthAndYear')}
        </Typography>
      </Column>
      <IconButton
        icon="chevron-right"
        color="accentForeground"
        label={t('statements.nextMonth')}
        disabled={month >= getCurrentMonth()}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  switcher: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.accentTint,
  },
});

export default MonthSwitcher;
