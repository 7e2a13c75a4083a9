import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';

const AMOUNT_NAMES = ['net', 'vat', 'gross'];

const VatTable = ({ vatTotals }) => {
  const { t } = useTranslation();
  const { formatKurus, formatPercent } = useFormatters();

  const renderRate = total => (
    <Column key={total.vat_percent} gap="xs">
      <Typography variant="captionStrong">
        {t('statements.vat.rate', {
          percent: formatPercent(total.vat_percent),
        })}
      </Typography>
      <Row wrap>
        {AMOUNT_NAMES.map(name => (
          <Column key={name} style={styles.cell}>
            <Typography variant="caption" color="foregroundMuted">
              {t(`statements.vat.${name}`)}
            </Typography>
            <Typography variant="caption">
              {formatKurus(total[`${name}_kurus`])}
            </Typography>
          </Column>
        ))}
      </Row>
    </Column>
  );

  return (
    <Column gap="md" style={styles.table}>
      {vatTotals.map(renderRate)}
    </Column>
  );
};

const styles = StyleSheet.create({
  table: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.canvas,
  },
  // Three equal columns. A wider amount widens its cell, and moves the next to a new line.
  cell: { flexGrow: 1, minWidth: '31%' },
});

export default VatTable;
