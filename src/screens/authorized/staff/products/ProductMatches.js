import { useTranslation } from 'react-i18next';
import { useStaffListQuery } from '../../../../api/staff/queues';
import EmptyState from '../../../../components/view/EmptyState';
import NoMatches from '../queue/NoMatches';
import ProductReviewList from './ProductReviewList';

const ProductMatches = ({ searchText }) => {
  const { t } = useTranslation();
  const query = useStaffListQuery('products', searchText);
  const prompt = (
    <EmptyState
      icon="barcode"
      title={t('staff.products.prompt.title')}
      message={t('staff.products.prompt.message')}
    />
  );

  return (
    <ProductReviewList
      query={query}
      searchText={searchText}
      emptyState={searchText ? <NoMatches /> : prompt}
    />
  );
};

export default ProductMatches;
