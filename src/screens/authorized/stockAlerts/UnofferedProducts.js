import { useTranslation } from 'react-i18next';
import { useProductSearchQuery } from '../../../api/products';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import ProductRow from '../../../components/view/ProductRow';
import SectionHeading from '../../../components/view/SectionHeading';
import Typography from '../../../components/view/Typography';
import FollowButton from './FollowButton';

/** For a search without offers: the catalog products that match `text`, or else `fallback`. */
const UnofferedProducts = ({ text, fallback }) => {
  const { t } = useTranslation();
  const { data = [] } = useProductSearchQuery(text);
  const products = data.filter(
    product => product.review_status !== 'restricted',
  );

  if (products.length === 0) {
    return fallback;
  }
  return (
    <Card>
      <Column gap="xs">
        <SectionHeading title={t('search.empty.title', { text })} />
        <Typography color="foregroundMuted">
          {t('stockAlerts.unoffered')}
        </Typography>
      </Column>
      {products.map(product => (
        <ProductRow
          key={product.id}
          product={product}
          trailing={<FollowButton hasLabel product={product} />}
        />
      ))}
    </Card>
  );
};

export default UnofferedProducts;
