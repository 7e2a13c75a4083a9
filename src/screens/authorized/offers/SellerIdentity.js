import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Column from '../../../components/view/Column';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';

/** A seller's name with the verification mark, over its city and rating. */
const SellerIdentity = ({ seller }) => {
  const { t } = useTranslation();
  const { formatDecimal, formatInteger } = useFormatters();
  const isRated = seller.rating_average !== null;

  return (
    <Column fill style={styles.identity}>
      <Row gap="xs">
        <Typography variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {seller.name}
        </Typography>
        <View role="img" aria-label={t('offers.seller.verified')}>
          <Icon name="check-decagram" size={16} color="statusInfo" />
        </View>
      </Row>
      <Row gap="xs" wrap>
        <Typography variant="caption" color="foregroundMuted">
          {seller.city} ·
        </Typography>
        {isRated && <Icon name="star" size={14} color="accent" />}
        <Typography variant="caption" color="foregroundMuted">
          {isRated
            ? `${formatDecimal(seller.rating_average.toFixed(1))} (${formatInteger(seller.rating_count)})`
            : t('offers.seller.unrated')}
        </Typography>
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  identity: { gap: 2 },
  name: { flexShrink: 1 },
});

export default SellerIdentity;
