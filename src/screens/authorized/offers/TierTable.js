import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import StatusChip from '../../../components/view/StatusChip';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import {
  MIN_TOUCH_SIZE,
  palette,
  radius,
  spacing,
  tones,
} from '../../../styles/theme';
import { calculateDiscountTenths, selectTier } from '../../../utils/pricing';
import { findTierHint } from './tierHint';

/** Returns the tiers, after a row for the list price if that applies to some quantity. */
const listPriceRows = ({ tiers, list_unit_price_kurus }) =>
  tiers[0]?.min_qty === 1
    ? tiers
    : [{ min_qty: 1, unit_price_kurus: list_unit_price_kurus }, ...tiers];

const TierRow = ({ offer, tier, isApplied, onSelect }) => {
  const { t } = useTranslation();
  const { formatDiscount, formatInteger, formatKurus } = useFormatters();
  const exceedsStock = Boolean(onSelect) && tier.min_qty > offer.qty_available;
  const isListPrice = tier.unit_price_kurus === offer.list_unit_price_kurus;
  const discountTenths = calculateDiscountTenths(
    offer.list_unit_price_kurus,
    tier.unit_price_kurus,
  );
  const color = exceedsStock ? 'foregroundMuted' : 'foreground';

  return (
    <Touchable
      role="radio"
      aria-checked={isApplied}
      disabled={!onSelect || exceedsStock}
      onPress={() => onSelect(tier.min_qty)}
      style={[styles.row, styles.tier, isApplied && styles.appliedTier]}
    >
      {onSelect && (
        <Icon
          name={isApplied ? 'check-circle' : 'circle-outline'}
          color={isApplied ? 'accentForeground' : 'foregroundMuted'}
        />
      )}
      <Row wrap gap="xs" justify="space-between" style={styles.terms}>
        <Column>
          <Typography variant="bodyStrong" color={color}>
            {t('offers.tiers.minQty', { qty: formatInteger(tier.min_qty) })}
          </Typography>
          {exceedsStock && (
            <Typography variant="caption" color={color}>
              {t('offers.tiers.exceedsStock')}
            </Typography>
          )}
        </Column>
        <Typography variant="heading" color={color}>
          {formatKurus(tier.unit_price_kurus)}
        </Typography>
      </Row>
      <Column align="flex-end" style={styles.discount}>
        <StatusChip
          tone={isListPrice || exceedsStock ? 'neutral' : 'success'}
          label={
            isListPrice
              ? t('offers.tiers.listPrice')
              : formatDiscount(discountTenths)
          }
        />
      </Column>
    </Touchable>
  );
};

const TierHint = ({ hint, onSelect }) => {
  const { t } = useTranslation();
  const { formatInteger, formatKurus } = useFormatters();
  return (
    <Touchable
      onPress={() => onSelect(hint.qty)}
      style={[styles.row, styles.hint]}
    >
      <Icon name="lightbulb-on-outline" color="statusSuccess" />
      <Column fill>
        <Typography variant="bodyStrong" color="statusSuccess">
          {t('offers.hint.add', { qty: formatInteger(hint.missingQty) })}
        </Typography>
        <Typography variant="caption" color="statusSuccess">
          {hint.lowersTotal
            ? t('offers.hint.lowerTotal', {
                qty: formatInteger(hint.qty),
                total: formatKurus(hint.totalKurus),
              })
            : t('offers.hint.lowerUnitPrice', {
                price: formatKurus(hint.unitPriceKurus),
              })}
        </Typography>
      </Column>
    </Touchable>
  );
};

/** Highlights the tier that applies at `qty`. Without `onChangeQty` it only lists the prices. */
const TierTable = ({ offer, qty, onChangeQty }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const rows = listPriceRows(offer);
  const appliedRow = onChangeQty && selectTier(rows, qty);
  const hint = onChangeQty && findTierHint(offer, qty);

  return (
    <Card gap="sm">
      <SectionHeading
        title={t('offers.tiers.title')}
        action={
          <Typography variant="caption" color="foregroundMuted">
            {t('offers.tiers.includesVat')}
          </Typography>
        }
      />
      <Column gap="sm" role="radiogroup" aria-label={t('offers.tiers.title')}>
        {rows.map(tier => (
          <TierRow
            key={tier.min_qty}
            offer={offer}
            tier={tier}
            isApplied={tier === appliedRow}
            onSelect={onChangeQty}
          />
        ))}
      </Column>
      {rows[0].unit_price_kurus < offer.list_unit_price_kurus && (
        <Typography variant="caption" color="foregroundMuted">
          {t('offers.tiers.discountBase', {
            price: formatKurus(offer.list_unit_price_kurus),
          })}
        </Typography>
      )}
      {hint && <TierHint hint={hint} onSelect={onChangeQty} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  tier: { borderWidth: 1, borderColor: palette.divider },
  appliedTier: {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  terms: { flex: 1 },
  discount: { minWidth: 80 },
  hint: { backgroundColor: tones.success.backgroundColor },
});

export default TierTable;
