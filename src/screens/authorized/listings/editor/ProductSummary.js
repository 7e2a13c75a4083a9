import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCompetitionQuery } from '../../../../api/listings';
import PackageIllustration from '../../../../components/icons/PackageIllustration';
import Card from '../../../../components/view/Card';
import ListRow from '../../../../components/view/ListRow';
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
      <ListRow
        title={product.name}
        subtitle={describeCompetition()}
        leading={
          <PackageIllustration
            category={product.category}
            form={product.form}
            size={52}
          />
        }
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
