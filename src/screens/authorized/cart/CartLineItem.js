import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeCartQuantity, useRemoveCartLine } from '../../../api/cart';
import QuantityStepper from '../../../components/form/QuantityStepper';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Column from '../../../components/view/Column';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import useIsOnline from '../../../hooks/useIsOnline';
import useUnsavedQuantity from '../../../hooks/useUnsavedQuantity';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/theme';
import { MAX_QTY } from '../../../utils/fieldSchemas';
import { getUnitPrice } from '../../../utils/pricing';
import LineChangeNotice from './LineChangeNotice';
import { needsReview } from './lineChanges';

const CartLineItem = ({ line }) => {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatKurus } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const removeLine = useRemoveCartLine(line.id);
  const [unsavedQty, changeQty] = useUnsavedQuantity(
    useChangeCartQuantity(line.id),
  );

  const { offer, current } = line;
  const { product } = offer;
  const qty = unsavedQty ?? current.qty;
  const unitPriceKurus =
    unsavedQty === null
      ? current.unit_price_kurus
      : getUnitPrice(offer, unsavedQty);
  const isAvailable = !line.unavailability_reason;
  const isEditable = isAvailable && !line.is_reserved;
  const isDisabled = !isOnline || removeLine.isPending;
  const nextTier = offer.tiers.find(
    tier =>
      tier.min_qty > qty &&
      tier.min_qty <= current.qty_available &&
      tier.unit_price_kurus < unitPriceKurus,
  );

  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        <PackageIllustration
          category={product.category}
          form={product.form}
          size={52}
        />
        <Column fill gap="xs">
          <Row gap="none" align="flex-start">
            <Touchable
              role="link"
              disabled={!isAvailable}
              onPress={() =>
                navigation.navigate('OfferDetail', { offerId: offer.id })
              }
              style={styles.title}
            >
              <Typography variant="bodyStrong" numberOfLines={3}>
                {product.name}
              </Typography>
              <Typography variant="caption" color="foregroundMuted">
                {t('cart.lineDetails', {
                  price: formatKurus(unitPriceKurus),
                  expiry: formatDate(offer.expiry_date, 'numericMonth'),
                })}
              </Typography>
            </Touchable>
            {isEditable && (
              <IconButton
                icon="trash-can-outline"
                size={20}
                color="foregroundMuted"
                label={t('cart.removeProduct', { name: product.name })}
                disabled={isDisabled}
                onPress={removeLine.mutate}
                style={styles.remove}
              />
            )}
          </Row>
          {isAvailable && (
            <Row wrap>
              {isEditable ? (
                <QuantityStepper
                  value={qty}
                  max={Math.min(current.qty_available, MAX_QTY)}
                  label={t('cart.quantityOf', { name: product.name })}
                  disabled={isDisabled}
                  onChange={changeQty}
                />
              ) : (
                <StatusChip
                  tone="info"
                  label={t('cart.reservedQty', { qty: formatInteger(qty) })}
                />
              )}
              <Typography variant="heading" align="right" style={styles.total}>
                {formatKurus(qty * unitPriceKurus)}
              </Typography>
            </Row>
          )}
          {isEditable && nextTier && !line.previous && (
            <Typography variant="captionStrong" color="statusSuccess">
              {t('cart.nextTier', {
                qty: formatInteger(nextTier.min_qty - qty),
                price: formatKurus(nextTier.unit_price_kurus),
              })}
            </Typography>
          )}
        </Column>
      </Row>
      {needsReview(line) && <LineChangeNotice line={line} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 2 },
  total: { flexGrow: 1 },
  remove: { marginTop: -spacing.sm, marginRight: -spacing.md },
});

export default memo(CartLineItem);
