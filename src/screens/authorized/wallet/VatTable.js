import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';

const TableRow = ({ rate, amounts, color, variant }) => (
  <Row gap="xs">
    <Typography variant="captionStrong" color={color} style={styles.rate}>
      {rate}
    </Typography>
    {amounts.map((text, index) => (
      <Column key={index} fill>
        <Typography
          variant={variant}
          color={color}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Typography>
      </Column>
    ))}
  </Row>
);

const VatTable = ({ vatTotals }) => {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  return (
    <Column gap="sm" style={styles.table}>
      <TableRow
        variant="captionStrong"
        color="foregroundMuted"
        rate={t('statements.vat.rate')}
        amounts={[
          t('statements.vat.net'),
          t('statements.vat.vat'),
          t('statements.vat.gross'),
        ]}
      />
      {vatTotals.map(total => (
        <TableRow
          key={total.vat_percent}
          variant="caption"
          rate={formatPercent(total.vat_percent)}
          amounts={[total.net_kurus, total.vat_kurus, total.gross_kurus].map(
            formatAmount,
          )}
        />
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  table: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.canvas,
  },
  rate: { minWidth: 40 },
});

export default VatTable;
