import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../api/member';
import PackageIllustration from '../../../components/icons/PackageIllustration';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import ExpiryChip from './ExpiryChip';

/** An offer in a list, at its best price. It opens the offer, and calls `onOpen` first. */
const OfferCard = ({ offer, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDiscount, formatInteger, formatKurus } = useFormatters();
  const isOwn = useMember().pharmacy.id === offer.seller_pharmacy_id;
  const isDiscounted =
    offer.best_unit_price_kurus < offer.list_unit_price_kurus;
  const { product } = offer;

  const handlePress = () => {
    onOpen?.();
    navigation.navigate('OfferDetail', { offerId: offer.id });
  };

  return (
    <Card padding="md" onPress={handlePress}>
      <Row gap="md">
        <PackageIllustration category={product.category} form={product.form} />
        <Column gap="xs" fill>
          <Typography variant="heading" numberOfLines={2}>
            {product.name}
          </Typography>
          <Row wrap>
            <ExpiryChip expiryDate={offer.expiry_date} />
            <Typography variant="caption" color="foregroundMuted">
              {isOwn ? t('offers.ownOffer') : offer.seller_city}
              {' · '}
              {t('offers.units', {
                count: offer.qty_available,
                qty: formatInteger(offer.qty_available),
              })}
            </Typography>
          </Row>
          <Row wrap justify="space-between">
            <Row gap="xs" align="baseline" wrap style={styles.prices}>
              <Typography variant="price">
                {formatKurus(offer.best_unit_price_kurus)}
              </Typography>
              {isDiscounted && (
                <Typography
                  variant="caption"
                  color="foregroundMuted"
                  style={styles.listPrice}
                >
                  {formatKurus(offer.list_unit_price_kurus)}
                </Typography>
              )}
            </Row>
            {isDiscounted && (
              <StatusChip
                tone="success"
                label={`${formatDiscount(offer.best_discount_tenths)} · ${formatInteger(offer.best_min_qty)}+`}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  prices: { flexShrink: 1 },
  listPrice: { textDecorationLine: 'line-through' },
});

export default memo(OfferCard);
