import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/view/Card';
import Row from '../../../components/view/Row';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette, radius, spacing } from '../../../styles/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 88;

/** A bar per month, at least one of them positive. Pressing a bar shows its amount. */
const EarningsChart = ({ earnings }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(() =>
    earnings.map(entry => entry.amount_kurus > 0).lastIndexOf(true),
  );
  const selected = earnings[selectedIndex];
  const maxKurus = Math.max(1, ...earnings.map(entry => entry.amount_kurus));

  const renderBar = ({ month, amount_kurus: amountKurus }, index) => {
    const isSelected = index === selectedIndex;
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT * amountKurus) / maxKurus,
    );
    return (
      <Touchable
        key={month}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDate(month, 'month')} ${formatKurus(amountKurus)}`}
        onPress={() => setSelectedIndex(index)}
        style={styles.column}
      >
        <View
          style={[styles.bar, isSelected && styles.selectedBar, { height }]}
        />
        <Typography
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'foreground' : 'foregroundMuted'}
        >
          {formatDate(month, 'shortMonth')}
        </Typography>
      </Touchable>
    );
  };

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Typography variant="heading" role="heading">
          {t('wallet.earnings')}
        </Typography>
        <Typography variant="caption" color="foregroundMuted">
          {formatDate(selected.month, 'month')}{' '}
          <Typography variant="bodyStrong">
            {formatKurus(selected.amount_kurus)}
          </Typography>
        </Typography>
      </Row>
      <Row gap="none" align="stretch" role="radiogroup">
        {earnings.map(renderBar)}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    width: 30,
    borderRadius: radius.chip,
    backgroundColor: palette.accent,
    opacity: 0.3,
  },
  selectedBar: { opacity: 1 },
});

export default EarningsChart;
