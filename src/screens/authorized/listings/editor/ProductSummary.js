import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCompetitionQuery } from '../../../../api/listings';
import Card from '../../../../components/view/Card';
import ProductRow from '../../../../components/view/ProductRow';
import useFormatters from '../../../../hooks/useFormatters';
import { palette } from '../../../../styles/theme';
import { formatGtin } from '../../../../utils/gtin';
import DemandNotice from '../../stockAlerts/DemandNotice';

/** The chosen product with its lowest competing price. `action` is a button at its end. */
const ProductSummary = ({ product, action }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const competition = useCompetitionQuery(product.id).data;

  const describeCompetition = () => {
    if (!competition || product.review_status === 'restricted') {
      return formatGtin(product.gtin);
    }
    if (!competition.lowest_price) {
      return t('listings.product.noCompetition');
    }
    const { unit_price_kurus: kurus, min_qty: qty } = competition.lowest_price;
    return qty > 1
      ? t('listings.product.lowestPriceFrom', {
          price: formatKurus(kurus),
          qty,
        })
      : t('listings.product.lowestPrice', { price: formatKurus(kurus) });
  };

  return (
    <Card padding="sm" style={styles.card}>
      <ProductRow
        product={product}
        subtitle={describeCompetition()}
        trailing={action}
      />
      <DemandNotice productId={product.id} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: palette.canvas },
});

export default ProductSummary;
