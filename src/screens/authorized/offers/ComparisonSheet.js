import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../api/member';
import { useOfferComparisonQuery } from '../../../api/offers';
import BottomSheet from '../../../components/modals/BottomSheet';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import PagedList from '../../../components/view/PagedList';
import Row from '../../../components/view/Row';
import StatusChip from '../../../components/view/StatusChip';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import { palette } from '../../../styles/theme';
import { getUnitPrice } from '../../../utils/pricing';
import ExpiryChip from './ExpiryChip';
import SellerIdentity from './SellerIdentity';

const ComparedOfferCard = ({ offer, qty, isCheapest, isCurrent, onPress }) => {
  const { t } = useTranslation();
  const { formatInteger, formatKurus } = useFormatters();
  const isOwn = useMember().pharmacy.id === offer.seller.id;
  const hasEnoughStock = offer.qty_available >= qty;
  const availableQty = Math.min(qty, offer.qty_available);
  const unitPriceKurus = getUnitPrice(offer, availableQty);

  return (
    <Card
      gap="sm"
      padding="md"
      onPress={onPress}
      style={[styles.card, isCurrent && styles.currentCard]}
    >
      <Row align="flex-start">
        <SellerIdentity seller={offer.seller} />
        <Column align="flex-end">
          <Typography
            variant="price"
            color={hasEnoughStock ? 'foreground' : 'foregroundMuted'}
          >
            {formatKurus(availableQty * unitPriceKurus)}
          </Typography>
          <Typography variant="caption" color="foregroundMuted">
            {formatInteger(availableQty)} × {formatKurus(unitPriceKurus)}
          </Typography>
        </Column>
      </Row>
      <Row wrap>
        <ExpiryChip expiryDate={offer.expiry_date} />
        {!hasEnoughStock && (
          <StatusChip
            tone="warning"
            label={t('offers.comparison.lowStock', {
              qty: formatInteger(availableQty),
            })}
          />
        )}
        {isCheapest && hasEnoughStock && (
          <StatusChip tone="success" label={t('offers.comparison.cheapest')} />
        )}
        {isCurrent && (
          <StatusChip tone="info" label={t('offers.comparison.current')} />
        )}
        {isOwn && <StatusChip tone="info" label={t('offers.ownOffer')} />}
      </Row>
    </Card>
  );
};

/** The offers of `offer`'s product, priced at `qty`. `onSelect` receives another offer's id. */
const ComparisonSheet = ({ offer, qty, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const query = useOfferComparisonQuery(offer.product.id, qty);

  const handlePress = offerId => {
    onClose();
    if (offerId !== offer.id) {
      onSelect(offerId);
    }
  };

  return (
    <BottomSheet
      title={t('offers.comparison.title', {
        count: qty,
        qty: formatInteger(qty),
      })}
      onClose={onClose}
      isScrollable={false}
    >
      <PagedList
        query={query}
        placeholderShape="sheetList"
        header={
          <Typography color="foregroundMuted">
            {t('offers.comparison.explanation')}
          </Typography>
        }
        emptyState={<Typography>{t('offers.comparison.empty')}</Typography>}
        renderItem={({ item, index }) => (
          <ComparedOfferCard
            offer={item}
            qty={qty}
            isCheapest={index === 0}
            isCurrent={item.id === offer.id}
            onPress={() => handlePress(item.id)}
          />
        )}
        style={styles.list}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: { height: 480 },
  card: { borderWidth: 1, borderColor: palette.outline },
  currentCard: { borderColor: palette.accent },
});

export default ComparisonSheet;
